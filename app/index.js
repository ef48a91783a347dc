import { registerRootComponent } from "expo";
import Quittance from "./App";

registerRootComponent(Quittance);
