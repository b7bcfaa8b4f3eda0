// Before Chrome 88 and Safari 15, a card's photo would have no height. Padding in percent is relative to the width, and gives it one.
if (!CSS.supports('aspect-ratio', '1')) {
  const { insertRule } = CSSStyleSheet.prototype;
  // The browser drops the property as it reads a rule, so it is caught on its way from react-native-web.
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const padded = rule.replace(/\{aspect-ratio:([\d.]+);?\}/, (_, ratio) => `::before{content:"";padding-top:${100 / ratio}%}`);
    return insertRule.call(this, padded, index);
  };
}
