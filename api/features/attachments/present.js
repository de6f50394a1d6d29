export const presentAttachment = ({id, kind, name, sizeBytes}) => ({
    id,
    blobUrl: `/attachments/${id}`,
    thumbnailUrl: kind === 'image' ? `/attachments/${id}/thumbnail` : null,
    kind,
    name,
    sizeBytes,
});
