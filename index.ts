import { registerRootComponent } from 'expo';
// First, so that the database is opening while the interface's code loads.
import { accounts, ready, store } from './runtime';
import './background';
import { createElement } from 'react';
import { App } from './app/App';

registerRootComponent(() => createElement(App, { accounts, store, ready }));
