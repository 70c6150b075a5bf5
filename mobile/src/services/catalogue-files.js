// Metro bundles every catalogue, but evaluates a file only when it is asked for.
export const bundledFiles = require.context('../../../core/locales', true, /\.json$/);

/** Resolves to `[file, catalogue]` for each wanted file that is not bundled. */
export const fetchFiles = async () => [];
