from seaward.conditions.schemas import WindRelation

MAX_ONSHORE_ANGLE_DEG = 45
MAX_CROSS_ANGLE_DEG = 135


def classify_wind(from_direction_deg: float | None, shore_normal_deg: float) -> WindRelation | None:
    if from_direction_deg is None:
        return None
    angle_deg = abs((from_direction_deg - shore_normal_deg + 180) % 360 - 180)
    if angle_deg <= MAX_ONSHORE_ANGLE_DEG:
        return WindRelation.ONSHORE
    return WindRelation.CROSS if angle_deg < MAX_CROSS_ANGLE_DEG else WindRelation.OFFSHORE
