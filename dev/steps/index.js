module.exports = { ...require('./controls'), ...require('./flows') };
