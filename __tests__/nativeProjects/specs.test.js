import {combineSchemasInFileList} from '@react-native/codegen/lib/cli/combine/combine-js-to-schema';
import javaGenerator from '@react-native/codegen/lib/generators/modules/GenerateModuleJavaSpec';
import objectiveCGenerator from '@react-native/codegen/lib/generators/modules/GenerateModuleObjCpp';
import {codegenConfig} from '../../package.json';
import {listFiles, readText, resolvePath} from '../support/projectFiles';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/leeward';
const KOTLIN_TYPES = {boolean: 'Boolean', double: 'Double'};

// LeewardCore is C++, which CI compiles against the generated header.
const specPaths = listFiles('specs', /(?<!Core)\.js$/);
const schema = combineSchemasInFileList(
  specPaths.map(each => resolvePath(each)),
);

const generate = generator => [
  ...generator
    .generate(codegenConfig.name, schema, codegenConfig.android.javaPackageName)
    .values(),
];
const listModules = platform =>
  Object.values(schema.modules)
    .filter(({excludedPlatforms = []}) => !excludedPlatforms.includes(platform))
    .map(({moduleName, spec}) => [moduleName, spec]);
const removeWhitespace = text => text.replace(/\s+/g, '');
const listEmitMethods = spec =>
  spec.eventEmitters.map(({name}) => `emitO${name.slice(1)}`);

test('codegen finds a module in every spec', () => {
  expect(Object.keys(schema.modules)).toHaveLength(specPaths.length);
});

describe.each(listModules('android'))('%s in Kotlin', (moduleName, spec) => {
  const specName = `Native${moduleName}Spec`;
  const javaSpec = generate(javaGenerator).find(text =>
    text.includes(`class ${specName} `),
  );
  const source = listFiles(KOTLIN_DIRECTORY, /\.kt$/)
    .map(readText)
    .find(text => text.includes(`: ${specName}(`));

  test.each(spec.methods.map(({name}) => name))(
    'overrides %s with the generated signature',
    name => {
      const [, javaParameters] = javaSpec.match(
        new RegExp(`abstract void ${name}\\((.*)\\);`),
      );
      const parameters = javaParameters.replace(
        /(\w+) (\w+)/g,
        (match, type, parameter) =>
          `${parameter}: ${KOTLIN_TYPES[type] ?? type}`,
      );

      expect(source).toContain(`override fun ${name}(${parameters})`);
    },
  );

  test('emits every event, and no other', () => {
    expect(new Set(source.match(/emitOn\w+/g))).toEqual(
      new Set(listEmitMethods(spec)),
    );
  });

  test('is registered in LeewardPackage', () => {
    const [, className] = source.match(/^class (\w+)/m);

    expect(readText(`${KOTLIN_DIRECTORY}/LeewardPackage.kt`)).toContain(
      `${specName}.NAME to ::${className},`,
    );
  });
});

describe.each(listModules('iOS'))('%s in Objective-C++', (moduleName, spec) => {
  const specName = `Native${moduleName}Spec`;
  const [protocol] = generate(objectiveCGenerator)
    .join('')
    .match(new RegExp(`@protocol ${specName} [^]*?@end`));
  const source = readText(`ios/Leeward/Modules/${moduleName}.mm`);

  test.each(spec.methods.map(({name}) => name))(
    'implements %s with the generated signature',
    name => {
      const [signature] = protocol.match(
        new RegExp(`- \\(void\\)${name}\\b[^;]*`),
      );

      expect(removeWhitespace(source)).toContain(
        `${removeWhitespace(signature)}{`,
      );
    },
  );

  test('emits every event, and no other', () => {
    expect(new Set(source.match(/emitOn\w+/g))).toEqual(
      new Set(listEmitMethods(spec)),
    );
  });

  test('is registered under its name with its generated binding', () => {
    const className = codegenConfig.ios.modulesProvider[moduleName];

    expect(source).toContain(`@implementation ${className} `);
    expect(source).toContain(`return @"${moduleName}";`);
    expect(source).toContain(`${specName}JSI>(params)`);
  });
});
