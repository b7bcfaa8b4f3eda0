const icons = require('@mdi/js');

/** Babel plugin: turns `import { mdiHeart } from '@mdi/js'` into that icon's path, as Metro would ship all 7,000. */
module.exports = ({ types }) => ({
  name: 'inline-icons',
  visitor: {
    Program(program) {
      const imports = program.get('body').filter(node => node.isImportDeclaration() && node.node.source.value === '@mdi/js');
      for (const declaration of imports) {
        for (const { imported, local } of declaration.node.specifiers) {
          const outline = icons[imported?.name];
          if (!outline) throw declaration.buildCodeFrameError(`${local.name} is not a named icon of @mdi/js`);
          for (const use of program.scope.getBinding(local.name).referencePaths) use.replaceWith(types.stringLiteral(outline));
        }
        declaration.remove();
      }
    },
  },
});
