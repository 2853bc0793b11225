#!/usr/bin/env node
const { version } = require('../package.json');

const USAGE = `Usage: tuckbird [--help | --version]

Serves the Tuckbird backend and web app. Settings come from the environment, or from
a .env file in the current folder. X_CLIENT_ID and ALLOWED_USERS are required, and all
are described in ${require.resolve('../.env.example')}`;

const [argument] = process.argv.slice(2);
if (argument === undefined) require('../dist/server/main.js');
else if (['--version', '-v'].includes(argument)) console.log(version);
else if (['--help', '-h'].includes(argument)) console.log(USAGE);
else {
  console.error(`Unknown argument "${argument}".\n${USAGE}`);
  process.exitCode = 2;
}
