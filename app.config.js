// `npm run build` sets BASE_URL to ".", so that dist/ runs from any folder of a server. Phone builds leave it unset.
module.exports = ({ config }) => ({ ...config, experiments: { ...config.experiments, baseUrl: process.env.BASE_URL } });
