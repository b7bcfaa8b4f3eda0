/** Metro bundles every matching file, and runs each when it is first asked for. It does not look for `.web.tsx` twins of them. */
export const screenFiles = require.context('.', true, /Screen\.tsx$/);
