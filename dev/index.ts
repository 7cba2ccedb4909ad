import { registerApp } from "../src/startup/registerApp";
import { preserveCoveredScreenLayout } from "./browserLayout";
import { devServices } from "./devServices";

preserveCoveredScreenLayout();
registerApp(devServices);
