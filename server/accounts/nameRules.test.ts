afterEach(() => delete process.env.SITE_NAME);

test.each(['Zando de Kin', 'Marché du Fleuve', 'Team Zando', 'Kin, Zando & Co'])('no shop can pose as a site named %s', name => {
  process.env.SITE_NAME = name;
  jest.isolateModules(() => {
    const { nameProblem } = jest.requireActual('./nameRules');
    expect([name, `${name.toUpperCase()} Support`, 'Kin Mode'].map(nameProblem)).toEqual(['name_reserved', 'name_reserved', undefined]);
  });
});
