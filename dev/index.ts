import { registerApp } from "../src/startup/registerApp";
import { devServices } from "./devServices";

registerApp(devServices);
