export const PARENT = {name: '한지우', studentName: '한도윤', phone: '010-1234-5678', email: 'parent@example.com'};

export const addParent = (staff, fields) => staff.post('/parents', {...PARENT, ...fields});

export const writeTo = (staff, parent, channel, body = '내일 수업은 4시입니다.', fields = {}) =>
    staff.post(`/parents/${parent.id}/messages`, {channel, body, ...fields});

/** A conversation, oldest first. */
export const threadOf = async (staff, parent) => (await staff.all(`/parents/${parent.id}/messages`)).reverse();
