export * from "./driver";
export * from "./phone";
export * from "./scenarios";
export * from "./time";
