const assert = require('node:assert/strict');
const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {test} = require('node:test');

test('names the line of a syntax error', () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'swift-syntax-'));
  const filePath = path.join(directory, 'Broken.swift');
  fs.writeFileSync(filePath, 'import UIKit\nfunc run( {}\n');

  const {status, stderr} = spawnSync(
    process.execPath,
    [path.join(__dirname, 'check.js'), filePath],
    {encoding: 'utf8'},
  );
  fs.rmSync(directory, {recursive: true});

  assert.equal(status, 1);
  assert.match(stderr, /Broken\.swift:2:/);
});
