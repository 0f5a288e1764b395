// Shows what index.js shows without its variables. That entry cannot load in a browser.
import { registerRootComponent } from "expo";
import { missingVariableNames } from "../../configuration.js";
import MissingConfigurationScreen from "../../screens/MissingConfigurationScreen.js";

registerRootComponent(() => <MissingConfigurationScreen variableNames={missingVariableNames} />);
