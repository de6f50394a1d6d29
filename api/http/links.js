/** The address at which others reach `path`, or null without PUBLIC_URL: a request's own may work for nobody else. */
export const linkTo = ({settings}, path) => (settings.publicUrl ? `${settings.publicUrl}${path}` : null);
