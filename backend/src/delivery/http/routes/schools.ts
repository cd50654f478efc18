import {
  getPropertySchools,
  getSchoolDistrict,
  listDistrictApartments,
  listSchoolDistricts,
} from '@apt/contract/api/schools';
import {
  describeDistrict,
  findDistrictApartments,
  findDistricts,
  findPropertyDistricts,
} from '../../../usecase/schools/districts';
import { route } from '../route';

export const schoolRoutes = [
  route(listSchoolDistricts, ({ services, query }) => findDistricts(services, query)),
  route(getSchoolDistrict, ({ services, params }) => describeDistrict(services, params.id)),
  route(listDistrictApartments, ({ services, params, query }) =>
    findDistrictApartments(services, params.id, query),
  ),
  route(getPropertySchools, ({ services, params }) => findPropertyDistricts(services, params.id)),
];
