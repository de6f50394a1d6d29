import {pick} from '../../db/queries.js';

const listedFields = pick(
    ...['id', 'membershipId', 'startDate', 'endDate', 'payType', 'payAmount', 'duties', 'terms', 'language'],
    ...['academyName', 'directorName', 'instructorName', 'status', 'version', 'createdAt', 'sentAt', 'signedAt'],
);

export const presentContract = (row) => ({
    ...listedFields(row),
    weeklyHours: Number(row.weeklyHours),
    pdfUrl: row.pdfId && `/contracts/${row.id}/pdf/${row.pdfId}`,
});
