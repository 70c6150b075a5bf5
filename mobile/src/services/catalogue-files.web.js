// English, and what the owner writes to customers, which must be at hand with no signal.
export const bundledFiles = require.context(
  '../../../core/locales',
  true,
  /(\/en\/\w+|\/(common|messages|whatsapp))\.json$/,
);

// The rest is downloaded only for the app's own language.
const otherFiles = require.context(
  '../../../core/locales',
  true,
  /^\.\/(?!en\/)\w+\/(?!common|messages|whatsapp|email|privacy|reminder)\w+\.json$/,
  'lazy',
);

export const fetchFiles = (isWanted) =>
  Promise.all(
    otherFiles
      .keys()
      .filter(isWanted)
      .map(async (file) => [file, await otherFiles(file)]),
  );
