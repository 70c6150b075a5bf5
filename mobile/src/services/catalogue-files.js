// Metro bundles every catalogue, but evaluates a file only when it is asked for.
export const catalogueFiles = require.context('../../../core/locales', true, /\.json$/);
