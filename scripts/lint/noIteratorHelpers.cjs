const ITERATOR_HELPERS_LIB_FILE = /\/lib\.es\w+\.iterator\.d\.ts$/;

/** ESLint rule. It needs type information, because arrays have methods with the same names. */
module.exports = {
  meta: {
    type: 'problem',
    schema: [],
    messages: { unsupported: 'Hermes lacks iterator helpers. Spread the iterator into an array.' },
  },
  create: (context) => ({
    MemberExpression(node) {
      const symbol = context.sourceCode.parserServices.getSymbolAtLocation(node.property);
      const isIteratorHelper = symbol?.declarations?.some((declaration) =>
        ITERATOR_HELPERS_LIB_FILE.test(declaration.getSourceFile().fileName),
      );
      if (isIteratorHelper) context.report({ node: node.property, messageId: 'unsupported' });
    },
  }),
};
