export { Fragment as InputRoot } from 'react';
