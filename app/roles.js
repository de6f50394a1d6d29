export const DIRECTOR = ['director'];
export const INSTRUCTOR = ['instructor'];
export const STAFF = ['director', 'instructor'];
export const EVER_STAFF = [...STAFF, 'removed'];
