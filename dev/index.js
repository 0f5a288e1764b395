import { registerRootComponent } from "expo";
import App from "../App.js";
import { createServices } from "../services/createServices.js";
import { createEmulatorClient } from "./emulatorClient.js";
import { createFakePush } from "./fakePush.js";
import { getLocalConfiguration } from "./localProject.js";
import { createDemoOAuth } from "./standIns/demoOAuth.js";

// A static import would load react-native-maps in the browser, where it crashes.
const { host, persistence, createAdapters } =
  process.env.EXPO_OS === "web" ? require("./browserPlatform.js") : require("./phonePlatform.js");

const configuration = getLocalConfiguration(host);
const adapters = { ...createAdapters(configuration), oauth: createDemoOAuth(host) };
const services = createServices(createEmulatorClient({ host, persistence }), adapters.device);
const pushService = createFakePush(services.pushService);
const dependencies = { services: { ...services, pushService }, adapters, configuration };

// Lets a developer call fakePush.emitMessage(notification) in the debugger's console.
globalThis.fakePush = pushService;

registerRootComponent(() => <App dependencies={dependencies} />);
