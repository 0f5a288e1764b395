import { registerRootComponent } from "expo";
import { createPhoneAdapters } from "./adapters/createPhoneAdapters.js";
import App from "./App.js";
import { configuration, missingVariableNames } from "./configuration.js";
import MissingConfigurationScreen from "./screens/MissingConfigurationScreen.js";
import { createServices } from "./services/createServices.js";
import { createFirebaseClient } from "./services/firebaseClient.js";
import { createPhonePersistence } from "./services/sessionPersistence.js";

function createRootElement() {
  if (missingVariableNames.length > 0) {
    return <MissingConfigurationScreen variableNames={missingVariableNames} />;
  }

  const adapters = createPhoneAdapters(configuration);
  const client = createFirebaseClient({
    firebaseOptions: configuration.firebaseOptions,
    persistence: createPhonePersistence(),
  });
  const services = createServices(client, adapters.device);
  return <App dependencies={{ services, adapters, configuration }} />;
}

const rootElement = createRootElement();
registerRootComponent(() => rootElement);
