// The React Compiler covers what Today draws. It stays off the forms, since it cannot see the
// changes that react-hook-form makes in place.
const COMPILED = /src\/(components\/(job|navigation|reorder|today|ui)\/|app\/tabs\/Today)/;

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  const expo = {
    jsxImportSource: 'nativewind',
    'react-compiler': { sources: (file) => COMPILED.test(file.replaceAll('\\', '/')) },
  };
  return {
    presets: [['babel-preset-expo', expo], 'nativewind/babel'],
    // Only a phone's UI thread needs each worklet's source as text.
    plugins: isWeb ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : [],
  };
};
