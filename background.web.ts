// A browser runs nothing once its tab is closed, so there is no task to define.
export {};
