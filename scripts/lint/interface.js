const COLOUR =
  '/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|\\[#[0-9a-f]{3,8}\\]|(rgb|hsl)a?\\(\\d/i';
const SPOKEN_PROPS = '/^(aria-label|accessibility(Label|Hint)|label|title|placeholder|message)$/';
const TRANSLATE = 'Put text in a locale file and show it with t().';

export const colourSyntax = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
].map((selector) => ({ selector, message: 'Colours live in core/theme.' }));

export const untranslatedSyntax = [
  'JSXText[value=/[A-Za-z]{2}/]',
  'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]{2}/]',
  `JSXAttribute[name.name=${SPOKEN_PROPS}] > Literal[value=/[A-Za-z]{2}/]`,
].map((selector) => ({ selector, message: TRANSLATE }));

export const systemAlert = {
  object: 'Alert',
  property: 'alert',
  message: "It does nothing in a browser. Use the app's own sheet.",
};

// A browser has no nativewind runtime, so React Native's own components drop class names there.
export const unstyledSyntax = [
  {
    selector:
      "ImportDeclaration[source.value='react-native'] > ImportSpecifier[local.name=/^(KeyboardAvoiding|Scroll)?View$/]",
    message: 'Import it from components/ui/View.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(ActivityIndicator|Pressable|Switch|TextInput)$/] > JSXAttribute[name.name="className"]',
    message: 'Pass classes with classProps() from theme/styling.',
  },
];
