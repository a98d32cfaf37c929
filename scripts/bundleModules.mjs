import { relative } from 'node:path';
import { parseSync, types } from '@babel/core';

function isModuleDefinition(statement) {
  return statement.expression?.callee?.name === '__d';
}

/** Returns the `_dependencyMap` indexes that `node` requires outside any nested function. */
function findEagerDependencyIndexes(node) {
  if (!node || types.isFunction(node)) return [];
  if (types.isMemberExpression(node) && node.object.name === '_dependencyMap') {
    return [node.property.value];
  }
  return types.VISITOR_KEYS[node.type]
    .flatMap((key) => node[key])
    .flatMap(findEagerDependencyIndexes);
}

/** Returns the modules of an unminified Metro bundle, with paths relative to `rootDirectory`. */
export function parseBundleModules(code, sourceMap, rootDirectory) {
  const { program } = parseSync(code, { babelrc: false, configFile: false, sourceType: 'script' });
  const definitions = program.body.filter(isModuleDefinition);
  // The source map lists the prelude and the polyfills, then the modules in bundle order.
  const paths = sourceMap.sources.slice(-definitions.length);

  return definitions.map(({ expression, start, end }, index) => {
    const [factory, id, dependencyIds] = expression.arguments;
    return {
      id: id.value,
      path: relative(rootDirectory, paths[index]),
      sizeBytes: Buffer.byteLength(code.slice(start, end)),
      eagerDependencyIds: findEagerDependencyIndexes(factory.body).map(
        (dependencyIndex) => dependencyIds.elements[dependencyIndex].value,
      ),
    };
  });
}

/** Returns the modules that evaluating `entryPath` loads through top-level requires. */
export function findEagerModules(modules, entryPath) {
  const modulesById = new Map(modules.map((module) => [module.id, module]));
  const eagerModules = new Set([modules.find(({ path }) => path === entryPath)]);
  // A Set's iterator also visits the entries that are added during the iteration.
  for (const module of eagerModules) {
    for (const id of module.eagerDependencyIds) {
      // An optional dependency that is not installed has no module.
      if (modulesById.has(id)) eagerModules.add(modulesById.get(id));
    }
  }
  return [...eagerModules];
}

export function getPackageName(path) {
  return path.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? 'cuehop';
}
