// This import comes first: the ASN.1 parser constructs a TextDecoder when it loads.
import "helpers/installTextDecoder";

import { createElement } from "react";
import { AppRegistry } from "react-native";

import { createNativeAdapters } from "adapters/native/createNativeAdapters";
import { App } from "components/App";

import { name as appName } from "./app.json";

import "./global.css";

const deviceAdapters = createNativeAdapters();
const PhoneApp = () => createElement(App, { deviceAdapters });

AppRegistry.registerComponent(appName, () => PhoneApp);
