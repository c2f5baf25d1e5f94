/** A layer imports only from itself and from the layers listed for it. */
const ALLOWED_LAYERS = {
  navigation: ['screens', 'components', 'hooks', 'ui', 'domain'],
  screens: ['components', 'hooks', 'ui', 'store', 'services', 'backup', 'domain'],
  components: ['hooks', 'ui', 'store', 'services', 'domain'],
  hooks: ['store', 'services', 'domain'],
  native: ['services', 'ui', 'domain'],
  store: ['services', 'backup', 'domain'],
  services: ['domain'],
  backup: ['domain'],
  domain: [],
  ui: [],
};

module.exports = {
  forbidden: [
    ...Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
      name: `${layer}-imports`,
      severity: 'error',
      from: { path: `^src/${layer}/` },
      to: { path: '^src/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})/` },
    })),
    { name: 'no-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-dev-in-release',
      severity: 'error',
      from: { path: '^(src/|index\\.js)' },
      to: { path: '^(dev|test|e2e|bench)/' },
    },
    {
      name: 'native-only-from-entry-points',
      severity: 'error',
      from: { path: '^src/', pathNot: '^src/native/' },
      to: { path: '^src/native/' },
    },
    {
      name: 'no-react-in-logic',
      severity: 'error',
      from: { path: '^src/(domain|backup|store)/' },
      to: { path: 'node_modules/@?react' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
  },
};
