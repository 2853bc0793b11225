// Stands in for global.css. Under Jest, `className` stays a prop.
