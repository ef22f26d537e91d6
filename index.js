import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { phoneServices } from './phoneServices';

AppRegistry.registerComponent(name, () => () => createElement(App, { services: phoneServices }));
