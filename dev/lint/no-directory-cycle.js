const {readdirSync, readFileSync} = require('node:fs');
const {dirname, join, relative, resolve, sep} = require('node:path');

const ROOT = resolve(__dirname, '../..');
const SOURCE_DIRECTORIES = [
  'bench',
  'dev',
  'domain',
  'e2e',
  'server',
  'src',
  'web',
];
const SPECIFIER_PATTERN =
  /(?:from |import |import\()'((?:\.|@aisleworks\/)[^']+)'/g;

const isCheckedFile = path =>
  /(?<!\.test)\.jsx?$/.test(path) && !path.includes('node_modules');

/** Returns the import as an edge between the two siblings, files or directories, that contain its ends. */
function getEdge(importerPath, specifier) {
  const targetPath = specifier.startsWith('.')
    ? join(dirname(importerPath), specifier)
    : join(specifier.replace('@aisleworks/', ''));
  const ends = [importerPath, targetPath].map(path => path.split(sep));
  const depth = ends[0].findIndex((name, index) => name !== ends[1][index]) + 1;
  return ends.map(names => names.slice(0, depth).join('/'));
}

function buildImportGraph() {
  const targetsBySource = new Map();
  const paths = SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(join(ROOT, directory), {recursive: true}).map(path =>
      join(directory, path),
    ),
  );
  for (const path of paths.filter(isCheckedFile)) {
    for (const [, specifier] of readFileSync(join(ROOT, path), 'utf8').matchAll(
      SPECIFIER_PATTERN,
    )) {
      const [source, target] = getEdge(path, specifier);
      targetsBySource.set(
        source,
        (targetsBySource.get(source) ?? new Set()).add(target),
      );
    }
  }
  return targetsBySource;
}

/** Returns the shortest path from `start` to `end`, or undefined. */
function findPath(graph, start, end) {
  const pathsByNode = new Map([[start, [start]]]);
  for (const [node, path] of pathsByNode) {
    for (const target of graph.get(node) ?? []) {
      if (!pathsByNode.has(target)) {
        pathsByNode.set(target, [...path, target]);
      }
    }
  }
  return pathsByNode.get(end);
}

let importGraph;

/** Refuses an import that closes a cycle between directories or files. Tests may import anything. */
module.exports = {
  create(context) {
    const path = relative(ROOT, context.filename);
    function checkImport({source: node}) {
      if (isCheckedFile(path) && /^(\.|@aisleworks\/)/.test(node?.value)) {
        importGraph ??= buildImportGraph();
        const [source, target] = getEdge(path, node.value);
        const returnPath = findPath(importGraph, target, source);
        if (returnPath) {
          context.report({
            node,
            message: `Import cycle: ${[source, ...returnPath].join(' → ')}`,
          });
        }
      }
    }
    return {
      'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration':
        checkImport,
    };
  },
};
