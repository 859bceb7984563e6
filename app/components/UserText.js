import Text from './Text';

const STARTS_IN_ARABIC = /^[^a-z]*[\u0600-\u06ff]/i;

/** A title or name, whose numbers and brackets follow its own script rather than the app's language. */
export default function UserText({ children, style, ...props }) {
  const writingDirection = STARTS_IN_ARABIC.test(children) ? 'rtl' : 'ltr';
  return (
    <Text style={[{ writingDirection }, style]} {...props}>
      {children}
    </Text>
  );
}
