const { name, slug, scheme, orientation, userInterfaceStyle, icon } = require('../app.json').expo;

module.exports = { name, slug, scheme, orientation, userInterfaceStyle, icon: `../${icon}` };
