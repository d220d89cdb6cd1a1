// A layer may import its own modules and those of any later layer.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['auth', 'theme', 'i18n', 'preferences', 'push'],
  ['offline'],
  ['api'],
  ['platform', 'constants'],
];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer[0]}-imports-earlier-layer`,
  from: { path: `^src/(${layer.join('|')})/` },
  to: {
    path: `^src/(${LAYERS.slice(0, index + 1)
      .flat()
      .join('|')})/`,
  },
}));

const rules = [
  ...layerRules,
  { name: 'import-cycle', from: {}, to: { circular: true } },
  { name: 'shipped-code-imports-dev', from: { pathNot: '^(dev|__tests__)/' }, to: { path: '^(dev|__tests__)/' } },
  {
    name: 'screen-imports-other-screen',
    from: { path: '^src/screens/([^/]+)/' },
    to: { path: '^src/screens/', pathNot: '^src/screens/$1/' },
  },
  {
    name: 'firebase-outside-api',
    from: { path: '^src/', pathNot: '^src/api/' },
    to: { path: 'node_modules/@?firebase/' },
  },
  {
    name: 'native-adapter-outside-entry',
    from: { path: '^src/', pathNot: '^src/platform/native/' },
    to: { path: '^src/platform/native/' },
  },
  { name: 'app-imports-server', from: { path: '^src/' }, to: { path: '^functions/' } },
  { name: 'server-imports-app', from: { path: '^functions/' }, to: { path: '^src/' } },
  {
    name: 'domain-is-not-pure',
    from: { path: '^domain/' },
    to: { path: '^(src|functions)/|node_modules/(react|@?firebase)' },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(android|build|ios|vendor)/' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
