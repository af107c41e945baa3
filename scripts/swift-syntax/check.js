/**
 * Usage: node scripts/swift-syntax/check.js FILE...
 * Prints the position of each syntax error and exits with status 1 if there is one. It does not check types.
 */
const fs = require('node:fs');
const Parser = require('tree-sitter');
const Swift = require('tree-sitter-swift');

function findErrorNodes(node) {
  if (!node.hasError && !node.isMissing) {
    return [];
  }
  const nestedNodes = node.children.flatMap(findErrorNodes);
  return nestedNodes.length > 0 ? nestedNodes : [node];
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: node scripts/swift-syntax/check.js FILE...');
  process.exit(2);
}

const parser = new Parser();
parser.setLanguage(Swift);
for (const filePath of filePaths) {
  const tree = parser.parse(fs.readFileSync(filePath, 'utf8'));
  for (const {startPosition} of findErrorNodes(tree.rootNode)) {
    const {row, column} = startPosition;
    console.error(`${filePath}:${row + 1}:${column + 1}: syntax error`);
    process.exitCode = 1;
  }
}
