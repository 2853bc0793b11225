import { registerRootComponent } from 'expo';
import { createElement, useDeferredValue } from 'react';
import { App } from './app/App';
import './background';
import { accounts, ready, store } from './runtime';

// Modules run on first use. Using these now has the database opening while the interface loads.
const runtime = { accounts, store, ready };

// A deferred render pauses for the replies that opening the database waits on.
function Root() {
  return useDeferredValue(true, false) && createElement(App, runtime);
}

registerRootComponent(Root);
