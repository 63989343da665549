/** A Jest transform. Where Metro gives an asset's number, this gives its path on disk. */
module.exports = {
  process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }),
};
