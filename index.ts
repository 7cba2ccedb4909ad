import { platformServices } from "./src/services/platformServices";
import { registerApp } from "./src/startup/registerApp";

registerApp(platformServices);
