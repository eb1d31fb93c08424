export { default } from '@pleat/app/tailwind.config.js'
