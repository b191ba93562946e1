// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../src/App';
import { createPhoneServices } from './services';

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
