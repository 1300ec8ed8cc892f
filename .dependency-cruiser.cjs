const mobile = '^apps/mobile/src';
const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    rule('nothing-ships-tooling', { path: '^(packages|apps)/' }, { path: '^(dev|test|bench|tools)/' }),
    rule('core-stands-alone', { path: '^packages/core/' }, { path: '^(packages/client|apps)/' }),
    rule('client-knows-no-app', { path: '^packages/client/' }, { path: '^apps/' }),
    rule('packages-have-no-node', { path: '^packages/' }, { dependencyTypes: ['core'] }),
    rule('packages-have-no-react', { path: '^packages/' }, { path: 'node_modules/react' }),
    rule('api-uses-only-core', { path: '^apps/api/' }, { path: '^(packages/client|apps/mobile)/' }),
    rule('app-knows-no-server', { path: '^apps/mobile/' }, { path: '^apps/api/' }),
    rule(
      'features-stay-apart',
      { path: `${mobile}/features/([^/]+)/` },
      { path: `${mobile}/(features|shell)/`, pathNot: `${mobile}/features/$1/` },
    ),
    rule('widgets-know-no-feature', { path: `${mobile}/widgets/` }, { path: `${mobile}/(features|shell)/` }),
    rule(
      'services-know-no-screen',
      { path: `${mobile}/(services|ports|platform)/` },
      { path: `${mobile}/(features|shell|widgets)/` },
    ),
    rule(
      'ui-knows-nothing-of-hair',
      { path: `${mobile}/ui/` },
      { path: '^(apps|packages)/', pathNot: `${mobile}/ui/|^packages/core/src/(calendar|text)/` },
    ),
    rule(
      'only-entry-points-pick-adapters',
      { path: mobile, pathNot: `${mobile}/platform/` },
      { path: `${mobile}/platform/` },
    ),
    rule(
      'platforms-stay-apart',
      { path: `${mobile}/platform/(web|native)/` },
      { path: `${mobile}/platform/(web|native)/`, pathNot: `${mobile}/platform/$1/` },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|^apps/[^/]+/(dist|ios|android)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
