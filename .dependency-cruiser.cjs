const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const backend = (layers) => ({ path: `^backend/src/(${layers})/` });
const mobile = (folders) => ({ path: `^mobile/src/(${folders})/` });

module.exports = {
  forbidden: [
    forbid(
      'packages-share-only-the-contract',
      { path: '^(contract|backend|mobile|console)/' },
      { path: '^(backend|mobile|console)/src', pathNot: '^$1/' },
    ),
    forbid('domain-is-innermost', backend('domain'), backend('usecase|repository|infrastructure|delivery')),
    forbid('domain-is-pure', backend('domain'), {
      path: '^(node:)?(fs|net|http)|node_modules/(drizzle-orm|express|pg)/',
    }),
    forbid('storage-knows-no-use-case', backend('repository|infrastructure'), backend('usecase|delivery')),
    forbid('use-cases-know-no-delivery', backend('usecase'), backend('delivery')),
    forbid('delivery-goes-through-use-cases', backend('delivery'), backend('repository')),
    forbid('kit-knows-no-feature', mobile('components/ui'), {
      ...mobile('components|lib|screens'),
      pathNot: '/components/ui/',
    }),
    forbid(
      'screens-stand-alone',
      { path: '^mobile/src/screens/([^/]+)/' },
      { ...mobile('screens'), pathNot: '^mobile/src/screens/$1/' },
    ),
    forbid('only-routes-use-screens', mobile('components|lib|store|hooks|theme|i18n'), mobile('screens|app')),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
  ],
  options: {
    doNotFollow: { path: 'node_modules|mobile/assets' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
