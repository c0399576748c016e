// A browser reads nativewind's style sheet itself. Its runtime would load all of React Native Web.

export const vars = (variables) => variables;

export const classProps = (className, style) => ({ style: [{ $$css: true, className }, style] });
