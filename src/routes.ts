export { allRoutes as routes } from "./allRoutes";
