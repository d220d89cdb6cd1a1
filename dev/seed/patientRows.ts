import type { Role, Sex } from '@sorrel/domain';

export type PatientRow = [
  id: string,
  firstName: string,
  lastName: string,
  age: number,
  sex: Sex,
  assignee: Role | null,
];

export const ARCHIVED_PATIENT_ID = 'victor-almeida';

export const MAIN_PATIENT_ROWS: PatientRow[] = [
  ['lucia-fernandez', 'Lucía', 'Fernández', 41, 'female', 'owner'],
  ['tom-whitaker', 'Tom', 'Whitaker', 56, 'male', 'owner'],
  ['amara-okafor', 'Amara', 'Okafor', 29, 'female', 'owner'],
  ['joao-simoes', 'João', 'Simões', 34, 'male', 'owner'],
  ['chloe-belanger', 'Chloé', 'Bélanger', 27, 'female', 'owner'],
  ['ana-oneil-ruiz', 'Ana', 'O’Neil-Ruiz', 38, 'female', 'associate'],
  ['daniel-kim', 'Daniel', 'Kim', 45, 'male', 'associate'],
  ['fatima-el-amrani', 'Fátima', 'El Amrani', 52, 'female', 'associate'],
  ['marta-puig', 'Marta', 'Puig', 33, 'female', 'owner'],
  ['henrik-sorensen', 'Henrik', 'Sørensen', 61, 'male', 'owner'],
  ['carmen-ibanez', 'Carmen', 'Ibáñez', 80, 'female', 'owner'],
  ['mateo-navarro', 'Mateo', 'Navarro', 8, 'male', 'owner'],
  ['alex-moreno', 'Álex', 'Moreno', 24, 'other', 'associate'],
  ['giulia-romano', 'Giulia', 'Romano', 36, 'female', 'associate'],
  ['wei-zhang', 'Wei', 'Zhang', 48, 'male', 'owner'],
  ['maria-alvarez-de-toledo', 'María de los Ángeles', 'Álvarez de Toledo y Fernández-Sotomayor', 67, 'female', 'owner'],
  ['inaki-etxeberria', 'Iñaki', 'Etxeberria', 50, 'male', 'owner'],
  ['sofia-petrova', 'Sofia', 'Petrova', 31, 'female', 'associate'],
  ['omar-haddad', 'Omar', 'Haddad', 43, 'male', 'associate'],
  ['beatriz-goncalves', 'Beatriz', 'Gonçalves', 58, 'female', 'owner'],
  ['lukas-muller', 'Lukas', 'Müller', 22, 'male', 'associate'],
  ['nuria-vidal', 'Núria', 'Vidal', 46, 'female', 'owner'],
  ['kwame-mensah', 'Kwame', 'Mensah', 39, 'male', 'owner'],
  ['elena-popescu', 'Elena', 'Popescu', 63, 'female', 'associate'],
  ['pablo-garcia', 'Pablo', 'García', 35, 'male', 'owner'],
  ['paula-garcia', 'Paula', 'García', 16, 'female', 'owner'],
  ['yuki-tanaka', 'Yuki', 'Tanaka', 30, 'female', 'associate'],
  ['sean-murphy', 'Seán', 'Murphy', 54, 'male', 'owner'],
  ['valentina-rojas', 'Valentina', 'Rojas', 26, 'female', 'owner'],
  ['arjun-mehta', 'Arjun', 'Mehta', 42, 'male', 'associate'],
  ['rocio-dominguez', 'Rocío', 'Domínguez', 71, 'female', 'owner'],
  ['sanne-van-der-berg', 'Sanne', 'van der Berg', 37, 'female', 'owner'],
  ['lukasz-nowak', 'Łukasz', 'Nowak', 40, 'male', 'associate'],
  ['linh-nguyen', 'Linh', 'Nguyễn', 28, 'female', 'owner'],
  ['andres-quispe', 'Andrés', 'Quispe', 49, 'male', 'owner'],
  ['zeynep-yilmaz', 'Zeynep', 'Yılmaz', 32, 'female', null],
  ['hugo-lefevre', 'Hugo', 'Lefèvre', 44, 'male', null],
  ['isabel-ortega', 'Isabel', 'Ortega', 59, 'female', null],
  ['samuel-cohen', 'Samuel', 'Cohen', 21, 'male', null],
  [ARCHIVED_PATIENT_ID, 'Víctor', 'Almeida', 65, 'male', 'owner'],
];

export const SECOND_PATIENT_ROWS: PatientRow[] = [
  ['rita-carvalho', 'Rita', 'Carvalho', 25, 'female', 'owner'],
  ['tiago-matos', 'Tiago', 'Matos', 31, 'male', 'owner'],
  ['ines-figueiredo', 'Inês', 'Figueiredo', 19, 'female', 'owner'],
];
