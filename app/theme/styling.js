export { vars } from 'nativewind';

/** The props that put Tailwind classes on one of React Native's own components. */
export const classProps = (className, style) => ({ className, style });
