/** Babel plugin: Jest would load an `import()` as an ES module, apart from the rest of the app. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (call.get('callee').isImport())
        call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`);
    },
  },
});
