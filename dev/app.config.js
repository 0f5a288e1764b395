import appConfig from "../app.config.js";

// Config plugins shape only the native build, which is made from the repository root.
export default {
  ...appConfig,
  platforms: [...appConfig.platforms, "web"],
  icon: undefined,
  plugins: [],
};
