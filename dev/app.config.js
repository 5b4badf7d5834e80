// The release's configuration, with its pictures found from this folder.
module.exports = JSON.parse(JSON.stringify(require('../app.json')).replaceAll('"./assets/', '"../assets/'));
