/** A space between JSX children is a string child. A browser ignores it, but outside a Text it throws on a phone. */
module.exports = {
  meta: {type: 'problem', schema: []},
  create: context => ({
    "JSXText[value=/^ +$/], JSXExpressionContainer[expression.value=' ']"(
      node,
    ) {
      if (!node.parent.openingElement?.name.name?.endsWith('Text')) {
        context.report({node, message: 'A space is only valid inside a Text.'});
      }
    },
  }),
};
