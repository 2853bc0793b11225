// The worker downloads the whole app, so it starts only once the first screen has what it needs.
addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));
