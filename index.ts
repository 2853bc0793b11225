import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import './background';
import { accounts, ready, store } from './runtime';

// Modules run on first use. Using these now has the database opening while the interface loads.
const runtime = { accounts, store, ready };

registerRootComponent(() => createElement(App, runtime));
