// Code that runs on Node needs only its import syntax converted.
module.exports = {
  configFile: false,
  presets: [['@babel/preset-env', {targets: {node: 'current'}}]],
};
