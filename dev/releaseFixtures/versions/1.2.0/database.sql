
/*!40101 SET @OLD_CHARACTER_SET_CLIENT=@@CHARACTER_SET_CLIENT */;
/*!40101 SET @OLD_CHARACTER_SET_RESULTS=@@CHARACTER_SET_RESULTS */;
/*!40101 SET @OLD_COLLATION_CONNECTION=@@COLLATION_CONNECTION */;
/*!50503 SET NAMES utf8mb4 */;
/*!40103 SET @OLD_TIME_ZONE=@@TIME_ZONE */;
/*!40103 SET TIME_ZONE='+00:00' */;
/*!40014 SET @OLD_UNIQUE_CHECKS=@@UNIQUE_CHECKS, UNIQUE_CHECKS=0 */;
/*!40014 SET @OLD_FOREIGN_KEY_CHECKS=@@FOREIGN_KEY_CHECKS, FOREIGN_KEY_CHECKS=0 */;
/*!40101 SET @OLD_SQL_MODE=@@SQL_MODE, SQL_MODE='NO_AUTO_VALUE_ON_ZERO' */;
/*!40111 SET @OLD_SQL_NOTES=@@SQL_NOTES, SQL_NOTES=0 */;
DROP TABLE IF EXISTS `auth_tokens`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `auth_tokens` (
  `tokenHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `lastUsedAt` datetime(3) DEFAULT NULL,
  `deviceName` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `lastSyncAt` datetime(3) DEFAULT NULL,
  `unsentCount` int NOT NULL DEFAULT '0',
  PRIMARY KEY (`tokenHash`),
  KEY `userId` (`userId`),
  CONSTRAINT `auth_tokens_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `auth_tokens` WRITE;
/*!40000 ALTER TABLE `auth_tokens` DISABLE KEYS */;
INSERT INTO `auth_tokens` VALUES ('5c596a4fd85050233d2947483b9a0e50c8d72730d5236ce57a7fa8b86a702c3d','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','2027-01-08 14:54:09.248','2027-01-08 14:54:09.248',NULL,NULL,0),('5cd60fc4e50f9abc7a7d7039446b898367022edc2d80eef4b13365a218366f03','01a2f5ca-fb9d-740a-9a98-7f4f39b52d9c','2027-01-08 14:54:10.338','2027-01-08 14:54:10.338','Test device','2027-01-08 14:54:10.414',0),('b8515edff2622197abd63114cd74ef7e86e900750f8ac50bfe559347a2d5f431','01a2f5ca-f881-72ea-80b8-bde3e0e64c51','2027-01-08 14:54:09.541','2027-01-08 14:54:09.541',NULL,NULL,0),('fcc8700198cf3e1966a3c3acef8d2af67b0b0b4e7c71d091dd30b2bd7e041bc6','01a2f5ca-f862-714c-bd32-7f555cef0983','2027-01-08 14:54:09.508',NULL,NULL,NULL,0);
/*!40000 ALTER TABLE `auth_tokens` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `bins`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `bins` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `code` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `codeKey` varchar(192) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `sortKey` varchar(192) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `barcode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `kind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deleted` tinyint(1) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `codeKey` (`codeKey`,`warehouseId`),
  UNIQUE KEY `barcode` (`barcode`,`warehouseId`),
  KEY `warehouseId` (`warehouseId`,`sortKey`),
  KEY `kind` (`kind`),
  CONSTRAINT `bins_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `bins` WRITE;
/*!40000 ALTER TABLE `bins` DISABLE KEYS */;
INSERT INTO `bins` VALUES ('01a2f5ca-f753-775d-b206-91fa20af9c98',1,'2027-01-08 14:54:09.235','2027-01-08 14:54:09.235','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','RECEIVING','RECEIVING','RECEIVING','RECEIVING','receiving',0),('01a2f5ca-f754-72df-bea1-8038807c0c15',1,'2027-01-08 14:54:09.235','2027-01-08 14:54:09.235','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','STAGING','STAGING','STAGING','STAGING','staging',0),('01a2f5ca-f754-72df-bea1-8749ac2a60a5',1,'2027-01-08 14:54:09.235','2027-01-08 14:54:09.235','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','QUARANTINE','QUARANTINE','QUARANTINE','QUARANTINE','quarantine',0),('01a2f5ca-f754-72df-bea1-8af1bb1e7718',1,'2027-01-08 14:54:09.235','2027-01-08 14:54:09.235','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','AT-CUSTOMER','AT-CUSTOMER','AT-CUSTOMER','AT-CUSTOMER','atCustomer',0),('01a2f5ca-f88c-74b7-a16b-0ca8f8419625',1,'2027-01-08 14:54:09.548','2027-01-08 14:54:09.548','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','A-1','A-1','A-011','A-1','storage',0),('01a2f5ca-f897-7108-a172-63df3a16c624',1,'2027-01-08 14:54:09.559','2027-01-08 14:54:09.559','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','A-2','A-2','A-012','A-2','storage',0);
/*!40000 ALTER TABLE `bins` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `bom_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `bom_lines` (
  `bomRevisionId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `componentItemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyPer` decimal(18,4) NOT NULL,
  PRIMARY KEY (`bomRevisionId`,`position`),
  UNIQUE KEY `componentItemId` (`componentItemId`,`bomRevisionId`),
  CONSTRAINT `bom_lines_ibfk_1` FOREIGN KEY (`bomRevisionId`) REFERENCES `bom_revisions` (`id`) ON DELETE CASCADE,
  CONSTRAINT `bom_lines_ibfk_2` FOREIGN KEY (`componentItemId`) REFERENCES `items` (`id`),
  CONSTRAINT `bom_lines_chk_1` CHECK ((`qtyPer` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `bom_lines` WRITE;
/*!40000 ALTER TABLE `bom_lines` DISABLE KEYS */;
INSERT INTO `bom_lines` VALUES ('01a2f5ca-f80b-77eb-885b-e0f906ce37b9',0,'01a2f5ca-f80b-77eb-885b-dc774218f891','01a2f5ca-f789-744c-870e-bae431d23066',1.0000);
/*!40000 ALTER TABLE `bom_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `bom_revisions`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `bom_revisions` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `revision` int NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `releasedAt` datetime(3) DEFAULT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`),
  UNIQUE KEY `itemId` (`itemId`,`revision`),
  KEY `status` (`status`,`itemId`),
  KEY `bom_revisions_search` (`createdAt`,`id`,`status`,`itemId`),
  CONSTRAINT `bom_revisions_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `bom_revisions` WRITE;
/*!40000 ALTER TABLE `bom_revisions` DISABLE KEYS */;
INSERT INTO `bom_revisions` VALUES ('01a2f5ca-f80b-77eb-885b-e0f906ce37b9',2,'2027-01-08 14:54:09.419','2027-01-08 14:54:09.443','01a2f5ca-f7b5-72cc-a609-033d4d5cca03',1,'released','2027-01-08 14:54:09.442',NULL);
/*!40000 ALTER TABLE `bom_revisions` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `cartons`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `cartons` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `weightKg` decimal(18,4) NOT NULL,
  `labelPrinted` tinyint(1) NOT NULL,
  `lines` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  UNIQUE KEY `id` (`id`),
  UNIQUE KEY `number` (`number`),
  CONSTRAINT `cartons_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `sales_orders` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `cartons` WRITE;
/*!40000 ALTER TABLE `cartons` DISABLE KEYS */;
INSERT INTO `cartons` VALUES ('01a2f5ca-f91b-734a-b3ac-9e17e6b559a4',0,'70eb1bb4-9652-4283-9af5-4fe93e58f941','C-C3BCJGT30',2.5000,0,'[{\"itemId\":\"01a2f5ca-f789-744c-870e-bae431d23066\",\"lotOrSerial\":\"A-LOT\",\"qty\":1}]'),('01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb',0,'e4ecf62d-7591-4154-b8e1-24ef9227632d','C-WYH602Y7W',2.5000,0,'[{\"itemId\":\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1\",\"lotOrSerial\":null,\"qty\":1}]');
/*!40000 ALTER TABLE `cartons` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `change_feed`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `change_feed` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `sequenceNumber` bigint DEFAULT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `recordCount` int NOT NULL,
  `changedIds` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `events` mediumtext COLLATE utf8mb4_unicode_ci,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `sequenceNumber` (`sequenceNumber`)
) ENGINE=InnoDB AUTO_INCREMENT=88 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `change_feed` WRITE;
/*!40000 ALTER TABLE `change_feed` DISABLE KEYS */;
INSERT INTO `change_feed` VALUES (1,1,NULL,1,'{\"companies\":[\"01a2f5ca-f749-75d5-a12e-317ed32bf95f\"]}',NULL,'2027-01-08 14:54:09.230'),(2,2,NULL,1,'{\"warehouses\":[\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\"]}',NULL,'2027-01-08 14:54:09.235'),(3,3,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',4,'{\"bins\":[\"01a2f5ca-f753-775d-b206-91fa20af9c98\",\"01a2f5ca-f754-72df-bea1-8038807c0c15\",\"01a2f5ca-f754-72df-bea1-8749ac2a60a5\",\"01a2f5ca-f754-72df-bea1-8af1bb1e7718\"]}',NULL,'2027-01-08 14:54:09.240'),(4,4,NULL,1,'{\"users\":[\"01a2f5ca-f75c-7202-93ae-f697f9c7fa4e\"]}',NULL,'2027-01-08 14:54:09.245'),(5,5,NULL,1,'{\"items\":[\"01a2f5ca-f789-744c-870e-bae431d23066\"]}',NULL,'2027-01-08 14:54:09.291'),(6,6,NULL,1,'{\"items\":[\"01a2f5ca-f789-744c-870e-bae431d23066\"]}',NULL,'2027-01-08 14:54:09.320'),(7,7,NULL,1,'{\"items\":[\"01a2f5ca-f7b5-72cc-a609-033d4d5cca03\"]}',NULL,'2027-01-08 14:54:09.334'),(8,8,NULL,1,'{\"webhooks\":[\"01a2f5ca-f7c6-7514-8d5b-62b7304e2b67\"]}',NULL,'2027-01-08 14:54:09.353'),(9,9,NULL,1,'{\"items\":[\"01a2f5ca-f7f5-758d-8500-c334834fab91\"]}',NULL,'2027-01-08 14:54:09.398'),(10,10,NULL,1,'{\"bomRevisions\":[\"01a2f5ca-f80b-77eb-885b-e0f906ce37b9\"]}','[{\"type\":\"bomRevisions.statusChanged\",\"data\":{\"id\":\"01a2f5ca-f80b-77eb-885b-e0f906ce37b9\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 14:54:09.422'),(11,11,NULL,1,'{\"bomRevisions\":[\"01a2f5ca-f80b-77eb-885b-e0f906ce37b9\"]}','[{\"type\":\"bomRevisions.statusChanged\",\"data\":{\"id\":\"01a2f5ca-f80b-77eb-885b-e0f906ce37b9\",\"status\":\"released\",\"previousStatus\":\"draft\"}}]','2027-01-08 14:54:09.445'),(12,12,NULL,1,'{\"items\":[\"01a2f5ca-f7b5-72cc-a609-033d4d5cca03\"]}',NULL,'2027-01-08 14:54:09.447'),(13,13,NULL,1,'{\"customers\":[\"01a2f5ca-f82f-742f-85c5-38454ba40679\"]}',NULL,'2027-01-08 14:54:09.457'),(14,14,NULL,1,'{\"customers\":[\"01a2f5ca-f82f-742f-85c5-38454ba40679\"]}',NULL,'2027-01-08 14:54:09.468'),(15,15,NULL,1,'{\"suppliers\":[\"01a2f5ca-f846-750b-bc86-183187ebfb5d\"]}',NULL,'2027-01-08 14:54:09.479'),(16,16,NULL,1,'{\"suppliers\":[\"01a2f5ca-f846-750b-bc86-183187ebfb5d\"]}',NULL,'2027-01-08 14:54:09.489'),(17,17,NULL,1,'{\"users\":[\"01a2f5ca-f862-714c-bd32-7f555cef0983\"]}',NULL,'2027-01-08 14:54:09.507'),(18,18,NULL,1,'{\"users\":[\"01a2f5ca-f86c-7715-a953-c49e65f60823\"]}',NULL,'2027-01-08 14:54:09.517'),(19,19,NULL,1,'{\"webhooks\":[\"01a2f5ca-f7c6-7514-8d5b-62b7304e2b67\"]}',NULL,'2027-01-08 14:54:09.528'),(20,20,NULL,1,'{\"users\":[\"01a2f5ca-f881-72ea-80b8-bde3e0e64c51\"]}',NULL,'2027-01-08 14:54:09.538'),(21,21,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1,'{\"bins\":[\"01a2f5ca-f88c-74b7-a16b-0ca8f8419625\"]}',NULL,'2027-01-08 14:54:09.550'),(22,22,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1,'{\"bins\":[\"01a2f5ca-f897-7108-a172-63df3a16c624\"]}',NULL,'2027-01-08 14:54:09.560'),(23,23,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-f8a6-768e-a24d-7743850c592a\"],\"plannedItems\":[\"01a2f5ca-f789-744c-870e-bae431d23066\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-f8a6-768e-a24d-7743850c592a\",\"number\":\"A-PO\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 14:54:09.578'),(24,24,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-f8a6-768e-a24d-7743850c592a\"],\"plannedItems\":[\"01a2f5ca-f789-744c-870e-bae431d23066\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-f8a6-768e-a24d-7743850c592a\",\"number\":\"A-PO\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-08 14:54:09.590'),(25,25,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-f8a6-768e-a24d-7743850c592a\"],\"plannedItems\":[\"01a2f5ca-f789-744c-870e-bae431d23066\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-f8a6-768e-a24d-7743850c592a\",\"number\":\"A-PO\",\"status\":\"received\",\"previousStatus\":\"open\"}}]','2027-01-08 14:54:09.624'),(26,26,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"balances\":[\"01a2f5ca-f789-744c-870e-bae431d23066|01a2f5ca-f88c-74b7-a16b-0ca8f8419625|A-LOT\"],\"lots\":[\"01a2f5ca-f789-744c-870e-bae431d23066|A-LOT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f5ca-f8bb-748d-a179-2a8d573120b0\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f5ca-f8a6-768e-a24d-7743850c592a\"}}]','2027-01-08 14:54:09.624'),(27,27,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"salesOrders\":[\"01a2f5ca-f901-7747-9147-afa48d79dc85\"],\"plannedItems\":[\"01a2f5ca-f789-744c-870e-bae431d23066\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-f901-7747-9147-afa48d79dc85\",\"number\":\"A-SO\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-08 14:54:09.669'),(28,28,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"salesOrders\":[\"01a2f5ca-f91b-734a-b3ac-9e17e6b559a4\"],\"plannedItems\":[\"01a2f5ca-f789-744c-870e-bae431d23066\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-f91b-734a-b3ac-9e17e6b559a4\",\"number\":\"A-PACKED\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-08 14:54:09.693'),(29,29,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"salesOrders\":[\"01a2f5ca-f91b-734a-b3ac-9e17e6b559a4\"],\"plannedItems\":[\"01a2f5ca-f789-744c-870e-bae431d23066\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-f91b-734a-b3ac-9e17e6b559a4\",\"number\":\"A-PACKED\",\"status\":\"packing\",\"previousStatus\":\"open\"}}]','2027-01-08 14:54:09.729'),(30,30,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',3,'{\"balances\":[\"01a2f5ca-f789-744c-870e-bae431d23066|01a2f5ca-f88c-74b7-a16b-0ca8f8419625|A-LOT\",\"01a2f5ca-f789-744c-870e-bae431d23066|01a2f5ca-f754-72df-bea1-8038807c0c15|A-LOT\"],\"lots\":[\"01a2f5ca-f789-744c-870e-bae431d23066|A-LOT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f5ca-f924-73b1-b1f2-bd34c60dd9c6\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f5ca-f91b-734a-b3ac-9e17e6b559a4\"}}]','2027-01-08 14:54:09.730'),(31,31,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"salesOrders\":[\"01a2f5ca-f91b-734a-b3ac-9e17e6b559a4\"],\"plannedItems\":[\"01a2f5ca-f789-744c-870e-bae431d23066\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-f91b-734a-b3ac-9e17e6b559a4\",\"number\":\"A-PACKED\",\"status\":\"packed\",\"previousStatus\":\"packing\"}}]','2027-01-08 14:54:09.750'),(32,32,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',0,'{}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f5ca-f946-709d-8cde-8d078050968c\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f5ca-f91b-734a-b3ac-9e17e6b559a4\"}}]','2027-01-08 14:54:09.751'),(33,33,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"workOrders\":[\"01a2f5ca-f960-77af-9996-3c820d84e7ce\"],\"plannedItems\":[\"01a2f5ca-f7b5-72cc-a609-033d4d5cca03\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-f960-77af-9996-3c820d84e7ce\",\"number\":\"A-WO\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 14:54:09.761'),(34,34,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"workOrders\":[\"01a2f5ca-f960-77af-9996-3c820d84e7ce\"],\"plannedItems\":[\"01a2f5ca-f7b5-72cc-a609-033d4d5cca03\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-f960-77af-9996-3c820d84e7ce\",\"number\":\"A-WO\",\"status\":\"released\",\"previousStatus\":\"draft\"}}]','2027-01-08 14:54:09.782'),(35,35,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"workOrders\":[\"01a2f5ca-f960-77af-9996-3c820d84e7ce\"],\"plannedItems\":[\"01a2f5ca-f7b5-72cc-a609-033d4d5cca03\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-f960-77af-9996-3c820d84e7ce\",\"number\":\"A-WO\",\"status\":\"in_progress\",\"previousStatus\":\"released\"}}]','2027-01-08 14:54:09.806'),(36,36,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"balances\":[\"01a2f5ca-f789-744c-870e-bae431d23066|01a2f5ca-f88c-74b7-a16b-0ca8f8419625|A-LOT\"],\"lots\":[\"01a2f5ca-f789-744c-870e-bae431d23066|A-LOT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f5ca-f97d-7289-9f70-ef8c2c8f7f27\",\"type\":\"issue\",\"refType\":\"workOrder\",\"refId\":\"01a2f5ca-f960-77af-9996-3c820d84e7ce\"}}]','2027-01-08 14:54:09.807'),(37,37,NULL,1,'{\"opportunities\":[\"01a2f5ca-f999-72ed-827a-a267bc0bb6ac\"]}',NULL,'2027-01-08 14:54:09.820'),(38,38,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1,'{\"quotes\":[\"01a2f5ca-f9ac-7521-91db-c58e17d682eb\"]}','[{\"type\":\"quotes.statusChanged\",\"data\":{\"id\":\"01a2f5ca-f9ac-7521-91db-c58e17d682eb\",\"number\":\"Q-00001\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 14:54:09.839'),(39,39,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"balances\":[\"01a2f5ca-f7f5-758d-8500-c334834fab91|01a2f5ca-f88c-74b7-a16b-0ca8f8419625|A-UNIT\"],\"lots\":[\"01a2f5ca-f7f5-758d-8500-c334834fab91|A-UNIT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f5ca-f9b8-747e-8263-44b5c873b925\",\"type\":\"adjust\",\"refType\":null,\"refId\":null}}]','2027-01-08 14:54:09.862'),(40,40,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"rentalUnits\":[\"01a2f5ca-f9d1-774f-9146-d3e76f32e839\"],\"plannedItems\":[\"01a2f5ca-f7f5-758d-8500-c334834fab91\"]}',NULL,'2027-01-08 14:54:09.875'),(41,41,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1,'{\"rentalCheckouts\":[\"01a2f5ca-f9d8-750a-b371-8dd6b5516793\"]}',NULL,'2027-01-08 14:54:09.893'),(42,42,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"rentalUnits\":[\"01a2f5ca-f9d1-774f-9146-d3e76f32e839\"],\"plannedItems\":[\"01a2f5ca-f7f5-758d-8500-c334834fab91\"]}',NULL,'2027-01-08 14:54:09.895'),(43,43,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',3,'{\"balances\":[\"01a2f5ca-f7f5-758d-8500-c334834fab91|01a2f5ca-f88c-74b7-a16b-0ca8f8419625|A-UNIT\",\"01a2f5ca-f7f5-758d-8500-c334834fab91|01a2f5ca-f754-72df-bea1-8af1bb1e7718|A-UNIT\"],\"lots\":[\"01a2f5ca-f7f5-758d-8500-c334834fab91|A-UNIT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f5ca-f9d8-750a-b371-8dd6b5516793\",\"type\":\"rentalOut\",\"refType\":null,\"refId\":null}}]','2027-01-08 14:54:09.895'),(44,44,NULL,1,'{\"lots\":[\"01a2f5ca-f789-744c-870e-bae431d23066|A-LOT\"]}',NULL,'2027-01-08 14:54:09.904'),(45,45,NULL,1,'{\"items\":[\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1\"]}',NULL,'2027-01-08 14:54:09.917'),(46,46,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1,'{\"balances\":[\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1|01a2f5ca-f88c-74b7-a16b-0ca8f8419625|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f5ca-fa04-7147-b6dd-4a040cca1ec3\",\"type\":\"adjust\",\"refType\":null,\"refId\":null}}]','2027-01-08 14:54:09.931'),(47,47,NULL,1,'{\"customers\":[\"01a2f5ca-fa10-72e7-b94f-47efec284396\"]}',NULL,'2027-01-08 14:54:09.938'),(48,48,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"salesOrders\":[\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\"],\"plannedItems\":[\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\",\"number\":\"SO-00001\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-08 14:54:09.953'),(49,49,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"salesOrders\":[\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\"],\"plannedItems\":[\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\",\"number\":\"SO-00001\",\"status\":\"packing\",\"previousStatus\":\"open\"}}]','2027-01-08 14:54:09.978'),(50,50,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"balances\":[\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1|01a2f5ca-f88c-74b7-a16b-0ca8f8419625|\",\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1|01a2f5ca-f754-72df-bea1-8038807c0c15|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f5ca-fa2b-74db-b2da-d77e8d8d27dd\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\"}}]','2027-01-08 14:54:09.979'),(51,51,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"salesOrders\":[\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\"],\"plannedItems\":[\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\",\"number\":\"SO-00001\",\"status\":\"packed\",\"previousStatus\":\"packing\"}}]','2027-01-08 14:54:09.994'),(52,52,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',0,'{}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f5ca-fa3d-7610-94d3-3fab8bf23eb7\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\"}}]','2027-01-08 14:54:09.994'),(53,53,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',4,'{\"salesOrders\":[\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\",\"401df16d-8494-5a7f-a24d-c9348b9fa832\"],\"plannedItems\":[\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1\",\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\",\"number\":\"SO-00001\",\"status\":\"shipped\",\"previousStatus\":\"packed\"}},{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"401df16d-8494-5a7f-a24d-c9348b9fa832\",\"number\":\"SO-00001-B1\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-08 14:54:10.015'),(54,54,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1,'{\"balances\":[\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1|01a2f5ca-f754-72df-bea1-8038807c0c15|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f5ca-fa4d-760b-a50f-b8fd38990726\",\"type\":\"shipment\",\"refType\":\"salesOrder\",\"refId\":\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\"}}]','2027-01-08 14:54:10.016'),(55,55,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1,'{\"salesOrders\":[\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\"]}',NULL,'2027-01-08 14:54:10.052'),(56,56,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1,'{\"balances\":[\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1|01a2f5ca-f754-72df-bea1-8749ac2a60a5|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f5ca-fa6d-742d-9439-a9547acc2a52\",\"type\":\"return\",\"refType\":\"salesOrder\",\"refId\":\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\"}}]','2027-01-08 14:54:10.053'),(57,57,NULL,1,'{\"items\":[\"01a2f5ca-fa9f-7788-aec8-d95a5423f088\"]}',NULL,'2027-01-08 14:54:10.080'),(58,58,NULL,1,'{\"suppliers\":[\"01a2f5ca-faab-771b-b066-3a8f638d2fb8\"]}',NULL,'2027-01-08 14:54:10.092'),(59,59,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-fab7-764f-a0e5-03c66f4a0acc\"],\"plannedItems\":[\"01a2f5ca-fa9f-7788-aec8-d95a5423f088\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fab7-764f-a0e5-03c66f4a0acc\",\"number\":\"PO-00001\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 14:54:10.105'),(60,60,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-fab7-764f-a0e5-03c66f4a0acc\"],\"plannedItems\":[\"01a2f5ca-fa9f-7788-aec8-d95a5423f088\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fab7-764f-a0e5-03c66f4a0acc\",\"number\":\"PO-00001\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-08 14:54:10.115'),(61,61,NULL,1,'{\"items\":[\"01a2f5ca-facc-73d3-8b8d-e4a77b339581\"]}',NULL,'2027-01-08 14:54:10.126'),(62,62,NULL,1,'{\"suppliers\":[\"01a2f5ca-fad5-7601-811e-440221918910\"]}',NULL,'2027-01-08 14:54:10.134'),(63,63,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-fae2-7253-aed9-36bb9b143522\"],\"plannedItems\":[\"01a2f5ca-facc-73d3-8b8d-e4a77b339581\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fae2-7253-aed9-36bb9b143522\",\"number\":\"PO-00002\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 14:54:10.149'),(64,64,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-fae2-7253-aed9-36bb9b143522\"],\"plannedItems\":[\"01a2f5ca-facc-73d3-8b8d-e4a77b339581\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fae2-7253-aed9-36bb9b143522\",\"number\":\"PO-00002\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-08 14:54:10.159'),(65,65,NULL,1,'{\"items\":[\"01a2f5ca-fafa-7701-8518-0994589e845d\"]}',NULL,'2027-01-08 14:54:10.171'),(66,66,NULL,1,'{\"suppliers\":[\"01a2f5ca-fb03-730c-84c7-9ac2705c714e\"]}',NULL,'2027-01-08 14:54:10.180'),(67,67,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-fb0d-777d-8f11-f009898c515e\"],\"plannedItems\":[\"01a2f5ca-fafa-7701-8518-0994589e845d\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fb0d-777d-8f11-f009898c515e\",\"number\":\"PO-00003\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 14:54:10.191'),(68,68,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-fb0d-777d-8f11-f009898c515e\"],\"plannedItems\":[\"01a2f5ca-fafa-7701-8518-0994589e845d\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fb0d-777d-8f11-f009898c515e\",\"number\":\"PO-00003\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-08 14:54:10.200'),(69,69,NULL,1,'{\"items\":[\"01a2f5ca-fb22-725b-bc56-34cca5efdaa6\"]}',NULL,'2027-01-08 14:54:10.211'),(70,70,NULL,1,'{\"suppliers\":[\"01a2f5ca-fb2a-76ab-8022-29e2a4a7a8d9\"]}',NULL,'2027-01-08 14:54:10.219'),(71,71,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-fb37-7483-b3c1-eb991e34988d\"],\"plannedItems\":[\"01a2f5ca-fb22-725b-bc56-34cca5efdaa6\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fb37-7483-b3c1-eb991e34988d\",\"number\":\"PO-00004\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 14:54:10.232'),(72,72,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-fb37-7483-b3c1-eb991e34988d\"],\"plannedItems\":[\"01a2f5ca-fb22-725b-bc56-34cca5efdaa6\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fb37-7483-b3c1-eb991e34988d\",\"number\":\"PO-00004\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-08 14:54:10.242'),(73,73,NULL,1,'{\"items\":[\"01a2f5ca-fb4b-70e8-b9a4-652b25095fc8\"]}',NULL,'2027-01-08 14:54:10.252'),(74,74,NULL,1,'{\"suppliers\":[\"01a2f5ca-fb53-70a7-a79f-6e77e1c99b25\"]}',NULL,'2027-01-08 14:54:10.261'),(75,75,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-fb5f-75da-9cbe-63f481c26af3\"],\"plannedItems\":[\"01a2f5ca-fb4b-70e8-b9a4-652b25095fc8\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fb5f-75da-9cbe-63f481c26af3\",\"number\":\"PO-00005\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 14:54:10.272'),(76,76,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-fb5f-75da-9cbe-63f481c26af3\"],\"plannedItems\":[\"01a2f5ca-fb4b-70e8-b9a4-652b25095fc8\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fb5f-75da-9cbe-63f481c26af3\",\"number\":\"PO-00005\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-08 14:54:10.283'),(77,77,NULL,1,'{\"items\":[\"01a2f5ca-fb74-7745-a185-4acdf338905a\"]}',NULL,'2027-01-08 14:54:10.294'),(78,78,NULL,1,'{\"suppliers\":[\"01a2f5ca-fb7d-76a6-9f98-845e00898d2d\"]}',NULL,'2027-01-08 14:54:10.302'),(79,79,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-fb8a-77a1-99b0-ded26fdb4c54\"],\"plannedItems\":[\"01a2f5ca-fb74-7745-a185-4acdf338905a\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fb8a-77a1-99b0-ded26fdb4c54\",\"number\":\"PO-00006\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 14:54:10.315'),(80,80,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-fb8a-77a1-99b0-ded26fdb4c54\"],\"plannedItems\":[\"01a2f5ca-fb74-7745-a185-4acdf338905a\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fb8a-77a1-99b0-ded26fdb4c54\",\"number\":\"PO-00006\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-08 14:54:10.324'),(81,81,NULL,1,'{\"users\":[\"01a2f5ca-fb9d-740a-9a98-7f4f39b52d9c\"]}',NULL,'2027-01-08 14:54:10.334'),(82,NULL,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-fb5f-75da-9cbe-63f481c26af3\"],\"plannedItems\":[\"01a2f5ca-fb4b-70e8-b9a4-652b25095fc8\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fb5f-75da-9cbe-63f481c26af3\",\"number\":\"PO-00005\",\"status\":\"partial\",\"previousStatus\":\"open\"}}]','2027-01-08 14:54:10.436'),(83,NULL,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1,'{\"balances\":[\"01a2f5ca-fb4b-70e8-b9a4-652b25095fc8|01a2f5ca-f753-775d-b206-91fa20af9c98|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f5ca-fbf9-7488-b05e-2bd00bd14975\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f5ca-fb5f-75da-9cbe-63f481c26af3\"}}]','2027-01-08 14:54:10.436'),(84,NULL,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-fb37-7483-b3c1-eb991e34988d\"],\"plannedItems\":[\"01a2f5ca-fb22-725b-bc56-34cca5efdaa6\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fb37-7483-b3c1-eb991e34988d\",\"number\":\"PO-00004\",\"status\":\"partial\",\"previousStatus\":\"open\"}}]','2027-01-08 14:54:10.451'),(85,NULL,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1,'{\"balances\":[\"01a2f5ca-fb22-725b-bc56-34cca5efdaa6|01a2f5ca-f753-775d-b206-91fa20af9c98|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f5ca-fc09-705d-abea-e398434f2891\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f5ca-fb37-7483-b3c1-eb991e34988d\"}}]','2027-01-08 14:54:10.452'),(86,NULL,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',2,'{\"purchaseOrders\":[\"01a2f5ca-fae2-7253-aed9-36bb9b143522\"],\"plannedItems\":[\"01a2f5ca-facc-73d3-8b8d-e4a77b339581\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f5ca-fae2-7253-aed9-36bb9b143522\",\"number\":\"PO-00002\",\"status\":\"received\",\"previousStatus\":\"open\"}}]','2027-01-08 14:54:10.470'),(87,NULL,'01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1,'{\"balances\":[\"01a2f5ca-facc-73d3-8b8d-e4a77b339581|01a2f5ca-f753-775d-b206-91fa20af9c98|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f5ca-fc19-75e8-8573-ab0d0892c577\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f5ca-fae2-7253-aed9-36bb9b143522\"}}]','2027-01-08 14:54:10.471');
/*!40000 ALTER TABLE `change_feed` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `companies`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `companies` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `currency` char(3) COLLATE utf8mb4_unicode_ci NOT NULL,
  `email` varchar(254) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `phone` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `address` mediumtext COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `companies` WRITE;
/*!40000 ALTER TABLE `companies` DISABLE KEYS */;
INSERT INTO `companies` VALUES ('01a2f5ca-f749-75d5-a12e-317ed32bf95f',1,'2027-01-08 14:54:09.225','2027-01-08 14:54:09.225','North warehouse','USD',NULL,NULL,NULL);
/*!40000 ALTER TABLE `companies` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `counters`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `counters` (
  `name` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `value` bigint NOT NULL,
  PRIMARY KEY (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `counters` WRITE;
/*!40000 ALTER TABLE `counters` DISABLE KEYS */;
INSERT INTO `counters` VALUES ('barcodes',0),('bom_revisions',0),('changeFeed',81),('managers',0),('purchase_orders',6),('quotes',1),('sales_orders',1);
/*!40000 ALTER TABLE `counters` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `customers`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `customers` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `externalId` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `email` varchar(254) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `phone` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `address` mediumtext COLLATE utf8mb4_unicode_ci,
  `deleted` tinyint(1) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `externalId` (`externalId`),
  KEY `name` (`name`),
  KEY `customers_search` (`deleted`,`name`,`id`,`externalId`,`email`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `customers` WRITE;
/*!40000 ALTER TABLE `customers` DISABLE KEYS */;
INSERT INTO `customers` VALUES ('01a2f5ca-f82f-742f-85c5-38454ba40679',2,'2027-01-08 14:54:09.455','2027-01-08 14:54:09.467','Confidential Ltd',NULL,'buyer@customer.test',NULL,NULL,0),('01a2f5ca-fa10-72e7-b94f-47efec284396',1,'2027-01-08 14:54:09.936','2027-01-08 14:54:09.936','Customer-004',NULL,NULL,NULL,NULL,0);
/*!40000 ALTER TABLE `customers` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `discarded_stock_txns`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `discarded_stock_txns` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `payload` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `error` text COLLATE utf8mb4_unicode_ci,
  `discardedAt` datetime(3) NOT NULL,
  `reviewedById` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `warehouseId` (`warehouseId`,`discardedAt`),
  KEY `userId` (`userId`),
  KEY `reviewedById` (`reviewedById`),
  CONSTRAINT `discarded_stock_txns_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`),
  CONSTRAINT `discarded_stock_txns_ibfk_2` FOREIGN KEY (`reviewedById`) REFERENCES `users` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `discarded_stock_txns` WRITE;
/*!40000 ALTER TABLE `discarded_stock_txns` DISABLE KEYS */;
INSERT INTO `discarded_stock_txns` VALUES ('19b60bf9-d2e9-4094-946b-fcf61b2994fd','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','{\"refId\":\"01a2f5ca-f8a6-768e-a24d-7743850c592a\",\"lines\":[{\"itemId\":\"01a2f5ca-f789-744c-870e-bae431d23066\",\"fromBinId\":\"01a2f5ca-f88c-74b7-a16b-0ca8f8419625\",\"toBinId\":\"01a2f5ca-f88c-74b7-a16b-0ca8f8419625\",\"lotOrSerial\":\"A-LOT\",\"qty\":10}],\"id\":\"19b60bf9-d2e9-4094-946b-fcf61b2994fd\",\"type\":\"receipt\",\"refNumber\":null}',NULL,'2027-01-08 14:54:09.655',NULL);
/*!40000 ALTER TABLE `discarded_stock_txns` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `import_progress`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `import_progress` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `phase` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `percent` int NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `import_progress` WRITE;
/*!40000 ALTER TABLE `import_progress` DISABLE KEYS */;
/*!40000 ALTER TABLE `import_progress` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `item_barcodes`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `item_barcodes` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `barcode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `packQty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`itemId`,`position`),
  UNIQUE KEY `barcode` (`barcode`),
  CONSTRAINT `item_barcodes_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`) ON DELETE CASCADE,
  CONSTRAINT `item_barcodes_chk_1` CHECK ((`packQty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `item_barcodes` WRITE;
/*!40000 ALTER TABLE `item_barcodes` DISABLE KEYS */;
INSERT INTO `item_barcodes` VALUES ('01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1',0,'CASE',12.0000);
/*!40000 ALTER TABLE `item_barcodes` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `item_valuations`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `item_valuations` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `stockValue` decimal(18,4) NOT NULL,
  PRIMARY KEY (`id`),
  CONSTRAINT `item_valuations_chk_1` CHECK ((`qty` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `item_valuations` WRITE;
/*!40000 ALTER TABLE `item_valuations` DISABLE KEYS */;
INSERT INTO `item_valuations` VALUES ('01a2f5ca-f789-744c-870e-bae431d23066',9.0000,6580.7100),('01a2f5ca-f7f5-758d-8500-c334834fab91',1.0000,731.1900),('01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1',1.0000,0.0000),('01a2f5ca-facc-73d3-8b8d-e4a77b339581',5.0000,0.0000),('01a2f5ca-fb22-725b-bc56-34cca5efdaa6',1.0000,0.0000),('01a2f5ca-fb4b-70e8-b9a4-652b25095fc8',1.0000,0.0000);
/*!40000 ALTER TABLE `item_valuations` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `items`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `items` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `sku` varchar(128) COLLATE utf8mb4_unicode_ci NOT NULL,
  `skuKey` varchar(384) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `barcode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `rfidEpc` varchar(384) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `uom` varchar(16) COLLATE utf8mb4_unicode_ci NOT NULL,
  `tracking` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `reorderPoint` decimal(18,4) NOT NULL,
  `unitCost` decimal(18,4) NOT NULL,
  `unitPrice` decimal(18,4) NOT NULL,
  `supplierId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `leadTimeDays` int NOT NULL,
  `currentRevision` int NOT NULL,
  `deleted` tinyint(1) NOT NULL,
  `searchKey` varbinary(1650) NOT NULL DEFAULT '',
  PRIMARY KEY (`id`),
  UNIQUE KEY `skuKey` (`skuKey`),
  UNIQUE KEY `barcode` (`barcode`),
  UNIQUE KEY `rfidEpc` (`rfidEpc`),
  KEY `supplierId` (`supplierId`),
  KEY `items_tracked_search` (`tracking`,`sku`,`name`),
  KEY `items_search_key` (`deleted`,`sku`,`id`,`searchKey`),
  CONSTRAINT `items_ibfk_1` FOREIGN KEY (`supplierId`) REFERENCES `suppliers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `items` WRITE;
/*!40000 ALTER TABLE `items` DISABLE KEYS */;
INSERT INTO `items` VALUES ('01a2f5ca-f789-744c-870e-bae431d23066',2,'2027-01-08 14:54:09.289','2027-01-08 14:54:09.317','PART','PART','Part','PART',NULL,'EA','lot',0.0000,731.1900,862.4300,NULL,0,0,0,_binary 'PART PART PART'),('01a2f5ca-f7b5-72cc-a609-033d4d5cca03',2,'2027-01-08 14:54:09.333','2027-01-08 14:54:09.445','ITEM-001','ITEM-001','Part ITEM-001','ITEM-001',NULL,'EA','lot',0.0000,0.0000,0.0000,NULL,0,1,0,_binary 'ITEM-001 ITEM-001 PART ITEM-001'),('01a2f5ca-f7f5-758d-8500-c334834fab91',1,'2027-01-08 14:54:09.397','2027-01-08 14:54:09.397','ITEM-002','ITEM-002','Part ITEM-002','ITEM-002',NULL,'EA','serial',0.0000,731.1900,862.4300,NULL,0,0,0,_binary 'ITEM-002 ITEM-002 PART ITEM-002'),('01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1',1,'2027-01-08 14:54:09.915','2027-01-08 14:54:09.915','ITEM-003','ITEM-003','Part ITEM-003','ITEM-003',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,_binary 'ITEM-003 ITEM-003 PART ITEM-003'),('01a2f5ca-fa9f-7788-aec8-d95a5423f088',1,'2027-01-08 14:54:10.079','2027-01-08 14:54:10.079','pending','PENDING','Part pending','pending',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,_binary 'PENDING PENDING PART PENDING'),('01a2f5ca-facc-73d3-8b8d-e4a77b339581',1,'2027-01-08 14:54:10.124','2027-01-08 14:54:10.124','synced','SYNCED','Part synced','synced',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,_binary 'SYNCED SYNCED PART SYNCED'),('01a2f5ca-fafa-7701-8518-0994589e845d',1,'2027-01-08 14:54:10.170','2027-01-08 14:54:10.170','held','HELD','Part held','held',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,_binary 'HELD HELD PART HELD'),('01a2f5ca-fb22-725b-bc56-34cca5efdaa6',1,'2027-01-08 14:54:10.210','2027-01-08 14:54:10.210','rejected','REJECTED','Part rejected','rejected',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,_binary 'REJECTED REJECTED PART REJECTED'),('01a2f5ca-fb4b-70e8-b9a4-652b25095fc8',1,'2027-01-08 14:54:10.251','2027-01-08 14:54:10.251','discarded','DISCARDED','Part discarded','discarded',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,_binary 'DISCARDED DISCARDED PART DISCARDED'),('01a2f5ca-fb74-7745-a185-4acdf338905a',1,'2027-01-08 14:54:10.292','2027-01-08 14:54:10.292','draft','DRAFT','Part draft','draft',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,_binary 'DRAFT DRAFT PART DRAFT');
/*!40000 ALTER TABLE `items` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `job_leases`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `job_leases` (
  `name` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `expiresAt` datetime(3) NOT NULL,
  PRIMARY KEY (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `job_leases` WRITE;
/*!40000 ALTER TABLE `job_leases` DISABLE KEYS */;
/*!40000 ALTER TABLE `job_leases` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `knex_migrations`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `knex_migrations` (
  `id` int unsigned NOT NULL AUTO_INCREMENT,
  `name` varchar(255) DEFAULT NULL,
  `batch` int DEFAULT NULL,
  `migration_time` timestamp NULL DEFAULT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB AUTO_INCREMENT=15 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `knex_migrations` WRITE;
/*!40000 ALTER TABLE `knex_migrations` DISABLE KEYS */;
INSERT INTO `knex_migrations` VALUES (1,'010_accounts.js',1,'2027-01-08 14:54:08'),(2,'020_master_data.js',1,'2027-01-08 14:54:08'),(3,'030_orders.js',1,'2027-01-08 14:54:08'),(4,'040_ledger.js',1,'2027-01-08 14:54:08'),(5,'045_import_progress.js',1,'2027-01-08 14:54:08'),(6,'045_replica_pins.js',1,'2027-01-08 14:54:08'),(7,'050_sales.js',1,'2027-01-08 14:54:08'),(8,'060_production.js',1,'2027-01-08 14:54:08'),(9,'070_rentals.js',1,'2027-01-08 14:54:08'),(10,'080_integrations.js',1,'2027-01-08 14:54:08'),(11,'085_value_totals.js',1,'2027-01-08 14:54:08'),(12,'090_short_items.js',1,'2027-01-08 14:54:08'),(13,'095_covering_indexes.js',1,'2027-01-08 14:54:09'),(14,'100_search_keys.js',1,'2027-01-08 14:54:09');
/*!40000 ALTER TABLE `knex_migrations` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `knex_migrations_lock`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `knex_migrations_lock` (
  `index` int unsigned NOT NULL AUTO_INCREMENT,
  `is_locked` int DEFAULT NULL,
  PRIMARY KEY (`index`)
) ENGINE=InnoDB AUTO_INCREMENT=2 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `knex_migrations_lock` WRITE;
/*!40000 ALTER TABLE `knex_migrations_lock` DISABLE KEYS */;
INSERT INTO `knex_migrations_lock` VALUES (1,0);
/*!40000 ALTER TABLE `knex_migrations_lock` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `ledger_entries`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `ledger_entries` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `txnId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `type` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `fromBinId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `toBinId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `qty` decimal(18,4) NOT NULL,
  `unitCost` decimal(18,4) NOT NULL,
  `valueChange` decimal(18,4) NOT NULL,
  `refType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `refId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `refLineId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `postedAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `txnId` (`txnId`),
  KEY `ledger_entries_item` (`itemId`,`warehouseId`),
  KEY `ledger_entries_lot` (`itemId`,`lotOrSerial`),
  KEY `ledger_entries_ref` (`refId`,`type`),
  KEY `postedAt` (`postedAt`,`valueChange`),
  KEY `fromBinId` (`fromBinId`),
  KEY `toBinId` (`toBinId`),
  CONSTRAINT `ledger_entries_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `ledger_entries_ibfk_2` FOREIGN KEY (`fromBinId`) REFERENCES `bins` (`id`),
  CONSTRAINT `ledger_entries_ibfk_3` FOREIGN KEY (`toBinId`) REFERENCES `bins` (`id`),
  CONSTRAINT `ledger_entries_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB AUTO_INCREMENT=13 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `ledger_entries` WRITE;
/*!40000 ALTER TABLE `ledger_entries` DISABLE KEYS */;
INSERT INTO `ledger_entries` VALUES (1,'01a2f5ca-f8bb-748d-a179-2a8d573120b0','receipt','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f789-744c-870e-bae431d23066','A-LOT',NULL,'01a2f5ca-f88c-74b7-a16b-0ca8f8419625',10.0000,731.1900,7311.9000,'purchaseOrder','01a2f5ca-f8a6-768e-a24d-7743850c592a','01a2f5ca-f8a2-710a-8249-059c57a3b274','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','2027-01-08 14:54:09.612','2027-01-08 14:54:09.612'),(2,'01a2f5ca-f924-73b1-b1f2-bd34c60dd9c6','pick','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f789-744c-870e-bae431d23066','A-LOT','01a2f5ca-f88c-74b7-a16b-0ca8f8419625','01a2f5ca-f754-72df-bea1-8038807c0c15',1.0000,731.1900,0.0000,'salesOrder','01a2f5ca-f91b-734a-b3ac-9e17e6b559a4',NULL,'01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','2027-01-08 14:54:09.711','2027-01-08 14:54:09.711'),(3,'01a2f5ca-f97d-7289-9f70-ef8c2c8f7f27','issue','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f789-744c-870e-bae431d23066','A-LOT','01a2f5ca-f88c-74b7-a16b-0ca8f8419625',NULL,1.0000,731.1900,-731.1900,'workOrder','01a2f5ca-f960-77af-9996-3c820d84e7ce',NULL,'01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','2027-01-08 14:54:09.799','2027-01-08 14:54:09.799'),(4,'01a2f5ca-f9b8-747e-8263-44b5c873b925','adjust','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f7f5-758d-8500-c334834fab91','A-UNIT',NULL,'01a2f5ca-f88c-74b7-a16b-0ca8f8419625',1.0000,731.1900,731.1900,NULL,NULL,NULL,'01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','2027-01-08 14:54:09.858','2027-01-08 14:54:09.858'),(5,'01a2f5ca-f9d8-750a-b371-8dd6b5516793','rentalOut','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f7f5-758d-8500-c334834fab91','A-UNIT','01a2f5ca-f88c-74b7-a16b-0ca8f8419625','01a2f5ca-f754-72df-bea1-8af1bb1e7718',1.0000,731.1900,0.0000,NULL,NULL,NULL,'01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','2027-01-08 14:54:09.887','2027-01-08 14:54:09.887'),(6,'01a2f5ca-fa04-7147-b6dd-4a040cca1ec3','adjust','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1','',NULL,'01a2f5ca-f88c-74b7-a16b-0ca8f8419625',1.0000,0.0000,0.0000,NULL,NULL,NULL,'01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','2027-01-08 14:54:09.929','2027-01-08 14:54:09.929'),(7,'01a2f5ca-fa2b-74db-b2da-d77e8d8d27dd','pick','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1','','01a2f5ca-f88c-74b7-a16b-0ca8f8419625','01a2f5ca-f754-72df-bea1-8038807c0c15',1.0000,0.0000,0.0000,'salesOrder','01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb',NULL,'01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','2027-01-08 14:54:09.972','2027-01-08 14:54:09.972'),(8,'01a2f5ca-fa4d-760b-a50f-b8fd38990726','shipment','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1','','01a2f5ca-f754-72df-bea1-8038807c0c15',NULL,1.0000,0.0000,0.0000,'salesOrder','01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb','01a2f5ca-fa1c-704a-8e8f-ab96efb6f40d','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','2027-01-08 14:54:10.008','2027-01-08 14:54:10.008'),(9,'01a2f5ca-fa6d-742d-9439-a9547acc2a52','return','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1','',NULL,'01a2f5ca-f754-72df-bea1-8749ac2a60a5',1.0000,0.0000,0.0000,'salesOrder','01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb','01a2f5ca-fa1c-704a-8e8f-ab96efb6f40d','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','2027-01-08 14:54:10.047','2027-01-08 14:54:10.047'),(10,'01a2f5ca-fbf9-7488-b05e-2bd00bd14975','receipt','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-fb4b-70e8-b9a4-652b25095fc8','',NULL,'01a2f5ca-f753-775d-b206-91fa20af9c98',1.0000,0.0000,0.0000,'purchaseOrder','01a2f5ca-fb5f-75da-9cbe-63f481c26af3','01a2f5ca-fb5d-70d0-886b-8c3e6b1943e7','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','2027-01-08 14:54:10.431','2027-01-08 14:54:10.431'),(11,'01a2f5ca-fc09-705d-abea-e398434f2891','receipt','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-fb22-725b-bc56-34cca5efdaa6','',NULL,'01a2f5ca-f753-775d-b206-91fa20af9c98',1.0000,0.0000,0.0000,'purchaseOrder','01a2f5ca-fb37-7483-b3c1-eb991e34988d','01a2f5ca-fb34-704d-8a2f-f4ad4d5d0565','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','2027-01-08 14:54:10.446','2027-01-08 14:54:10.446'),(12,'01a2f5ca-fc19-75e8-8573-ab0d0892c577','receipt','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-facc-73d3-8b8d-e4a77b339581','',NULL,'01a2f5ca-f753-775d-b206-91fa20af9c98',5.0000,0.0000,0.0000,'purchaseOrder','01a2f5ca-fae2-7253-aed9-36bb9b143522','01a2f5ca-fadf-717a-9b86-6a1a365516a9','01a2f5ca-fb9d-740a-9a98-7f4f39b52d9c','2027-01-08 14:54:10.456','2027-01-08 14:54:10.465');
/*!40000 ALTER TABLE `ledger_entries` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `ledger_value_totals`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `ledger_value_totals` (
  `startsAt` datetime(3) NOT NULL,
  `inValue` decimal(24,4) NOT NULL,
  `outValue` decimal(24,4) NOT NULL,
  PRIMARY KEY (`startsAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `ledger_value_totals` WRITE;
/*!40000 ALTER TABLE `ledger_value_totals` DISABLE KEYS */;
/*!40000 ALTER TABLE `ledger_value_totals` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `lot_events`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `lot_events` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `type` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `details` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `itemId` (`itemId`,`lotOrSerial`),
  KEY `userId` (`userId`),
  CONSTRAINT `lot_events_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`)
) ENGINE=InnoDB AUTO_INCREMENT=3 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `lot_events` WRITE;
/*!40000 ALTER TABLE `lot_events` DISABLE KEYS */;
INSERT INTO `lot_events` VALUES (1,'01a2f5ca-f7f5-758d-8500-c334834fab91','A-UNIT','enrol','{}','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','2027-01-08 14:54:09.871'),(2,'01a2f5ca-f789-744c-870e-bae431d23066','A-LOT','hold','{\"reason\":\"Inspection\"}','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','2027-01-08 14:54:09.904');
/*!40000 ALTER TABLE `lot_events` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `lots`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `lots` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `expiryDate` date DEFAULT NULL,
  `holdReason` varchar(1000) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `heldById` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `heldAt` datetime(3) DEFAULT NULL,
  `holds` mediumtext COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`itemId`,`lotOrSerial`),
  KEY `lotOrSerial` (`lotOrSerial`),
  KEY `expiryDate` (`expiryDate`),
  KEY `heldAt` (`heldAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `lots` WRITE;
/*!40000 ALTER TABLE `lots` DISABLE KEYS */;
INSERT INTO `lots` VALUES ('01a2f5ca-f789-744c-870e-bae431d23066','A-LOT',NULL,'Inspection','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','2027-01-08 14:54:09.903','[{\"originId\":\"01a2f5ca-f789-744c-870e-bae431d23066|A-LOT\",\"holdReason\":\"Inspection\",\"heldById\":\"01a2f5ca-f75c-7202-93ae-f697f9c7fa4e\",\"heldAt\":\"2027-01-08T14:54:09.903Z\"}]'),('01a2f5ca-f7f5-758d-8500-c334834fab91','A-UNIT',NULL,NULL,NULL,NULL,NULL);
/*!40000 ALTER TABLE `lots` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `opportunities`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `opportunities` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `externalId` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `ownerId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `stage` varchar(128) COLLATE utf8mb4_unicode_ci NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `amount` decimal(18,4) NOT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`),
  UNIQUE KEY `externalId` (`externalId`),
  KEY `createdAt` (`createdAt`),
  KEY `status` (`status`,`createdAt`),
  KEY `ownerId` (`ownerId`,`status`,`createdAt`),
  KEY `customerId` (`customerId`),
  KEY `opportunities_search` (`createdAt`,`id`,`status`,`ownerId`,`name`,`stage`,`externalId`,`customerId`),
  CONSTRAINT `opportunities_ibfk_1` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`),
  CONSTRAINT `opportunities_ibfk_2` FOREIGN KEY (`ownerId`) REFERENCES `users` (`id`),
  CONSTRAINT `opportunities_chk_1` CHECK ((`amount` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `opportunities` WRITE;
/*!40000 ALTER TABLE `opportunities` DISABLE KEYS */;
INSERT INTO `opportunities` VALUES ('01a2f5ca-f999-72ed-827a-a267bc0bb6ac',1,'2027-01-08 14:54:09.817','2027-01-08 14:54:09.817','A deal','A-EXT','01a2f5ca-f82f-742f-85c5-38454ba40679','01a2f5ca-f881-72ea-80b8-bde3e0e64c51','Prospecting','open',862.4300,NULL);
/*!40000 ALTER TABLE `opportunities` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `opportunity_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `opportunity_lines` (
  `opportunityId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `price` decimal(18,4) NOT NULL,
  PRIMARY KEY (`opportunityId`,`position`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `opportunity_lines_ibfk_1` FOREIGN KEY (`opportunityId`) REFERENCES `opportunities` (`id`) ON DELETE CASCADE,
  CONSTRAINT `opportunity_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `opportunity_lines_chk_1` CHECK ((`qty` > 0)),
  CONSTRAINT `opportunity_lines_chk_2` CHECK ((`price` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `opportunity_lines` WRITE;
/*!40000 ALTER TABLE `opportunity_lines` DISABLE KEYS */;
INSERT INTO `opportunity_lines` VALUES ('01a2f5ca-f999-72ed-827a-a267bc0bb6ac',0,'01a2f5ca-f789-744c-870e-bae431d23066',1.0000,862.4300);
/*!40000 ALTER TABLE `opportunity_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `purchase_order_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `purchase_order_lines` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyOrdered` decimal(18,4) NOT NULL,
  `qtyReceived` decimal(18,4) NOT NULL,
  `dueDate` date DEFAULT NULL,
  `unitCost` decimal(18,4) NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  UNIQUE KEY `id` (`id`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `purchase_order_lines_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `purchase_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `purchase_order_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `purchase_order_lines_chk_1` CHECK ((`qtyOrdered` > 0)),
  CONSTRAINT `purchase_order_lines_chk_2` CHECK ((`qtyReceived` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `purchase_order_lines` WRITE;
/*!40000 ALTER TABLE `purchase_order_lines` DISABLE KEYS */;
INSERT INTO `purchase_order_lines` VALUES ('01a2f5ca-f8a6-768e-a24d-7743850c592a',0,'01a2f5ca-f8a2-710a-8249-059c57a3b274','01a2f5ca-f789-744c-870e-bae431d23066',10.0000,10.0000,NULL,731.1900),('01a2f5ca-fab7-764f-a0e5-03c66f4a0acc',0,'01a2f5ca-fab4-74fc-8835-fe585710d12a','01a2f5ca-fa9f-7788-aec8-d95a5423f088',5.0000,0.0000,NULL,0.0000),('01a2f5ca-fae2-7253-aed9-36bb9b143522',0,'01a2f5ca-fadf-717a-9b86-6a1a365516a9','01a2f5ca-facc-73d3-8b8d-e4a77b339581',5.0000,5.0000,NULL,0.0000),('01a2f5ca-fb0d-777d-8f11-f009898c515e',0,'01a2f5ca-fb0b-70d6-82ec-4b9ba332a270','01a2f5ca-fafa-7701-8518-0994589e845d',1.0000,0.0000,NULL,0.0000),('01a2f5ca-fb37-7483-b3c1-eb991e34988d',0,'01a2f5ca-fb34-704d-8a2f-f4ad4d5d0565','01a2f5ca-fb22-725b-bc56-34cca5efdaa6',5.0000,1.0000,NULL,0.0000),('01a2f5ca-fb5f-75da-9cbe-63f481c26af3',0,'01a2f5ca-fb5d-70d0-886b-8c3e6b1943e7','01a2f5ca-fb4b-70e8-b9a4-652b25095fc8',5.0000,1.0000,NULL,0.0000),('01a2f5ca-fb8a-77a1-99b0-ded26fdb4c54',0,'01a2f5ca-fb87-7406-a34b-4f0f27120b34','01a2f5ca-fb74-7745-a185-4acdf338905a',5.0000,0.0000,NULL,0.0000);
/*!40000 ALTER TABLE `purchase_order_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `purchase_orders`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `purchase_orders` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `supplierId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  KEY `warehouseId` (`warehouseId`,`status`),
  KEY `purchase_orders_search` (`warehouseId`,`createdAt`,`id`,`status`,`number`,`supplierId`),
  KEY `supplierId` (`supplierId`),
  CONSTRAINT `purchase_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `purchase_orders_ibfk_2` FOREIGN KEY (`supplierId`) REFERENCES `suppliers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `purchase_orders` WRITE;
/*!40000 ALTER TABLE `purchase_orders` DISABLE KEYS */;
INSERT INTO `purchase_orders` VALUES ('01a2f5ca-f8a6-768e-a24d-7743850c592a',3,'2027-01-08 14:54:09.574','2027-01-08 14:54:09.620','A-PO','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f846-750b-bc86-183187ebfb5d','received',NULL),('01a2f5ca-fab7-764f-a0e5-03c66f4a0acc',2,'2027-01-08 14:54:10.103','2027-01-08 14:54:10.114','PO-00001','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-faab-771b-b066-3a8f638d2fb8','open',NULL),('01a2f5ca-fae2-7253-aed9-36bb9b143522',3,'2027-01-08 14:54:10.146','2027-01-08 14:54:10.468','PO-00002','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-fad5-7601-811e-440221918910','received',NULL),('01a2f5ca-fb0d-777d-8f11-f009898c515e',2,'2027-01-08 14:54:10.189','2027-01-08 14:54:10.199','PO-00003','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-fb03-730c-84c7-9ac2705c714e','open',NULL),('01a2f5ca-fb37-7483-b3c1-eb991e34988d',3,'2027-01-08 14:54:10.231','2027-01-08 14:54:10.449','PO-00004','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-fb2a-76ab-8022-29e2a4a7a8d9','partial',NULL),('01a2f5ca-fb5f-75da-9cbe-63f481c26af3',3,'2027-01-08 14:54:10.271','2027-01-08 14:54:10.434','PO-00005','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-fb53-70a7-a79f-6e77e1c99b25','partial',NULL),('01a2f5ca-fb8a-77a1-99b0-ded26fdb4c54',2,'2027-01-08 14:54:10.314','2027-01-08 14:54:10.323','PO-00006','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-fb7d-76a6-9f98-845e00898d2d','open',NULL);
/*!40000 ALTER TABLE `purchase_orders` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `quote_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `quote_lines` (
  `quoteId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `unitPrice` decimal(18,4) NOT NULL,
  PRIMARY KEY (`quoteId`,`position`),
  UNIQUE KEY `id` (`id`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `quote_lines_ibfk_1` FOREIGN KEY (`quoteId`) REFERENCES `quotes` (`id`) ON DELETE CASCADE,
  CONSTRAINT `quote_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `quote_lines_chk_1` CHECK ((`qty` > 0)),
  CONSTRAINT `quote_lines_chk_2` CHECK ((`unitPrice` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `quote_lines` WRITE;
/*!40000 ALTER TABLE `quote_lines` DISABLE KEYS */;
INSERT INTO `quote_lines` VALUES ('01a2f5ca-f9ac-7521-91db-c58e17d682eb',0,'01a2f5ca-f9a9-74b2-b74b-4435610e2cee','01a2f5ca-f789-744c-870e-bae431d23066',1.0000,862.4300);
/*!40000 ALTER TABLE `quote_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `quote_revisions`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `quote_revisions` (
  `quoteId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `revision` int NOT NULL,
  `content` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `changes` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `userName` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`quoteId`,`revision`),
  CONSTRAINT `quote_revisions_ibfk_1` FOREIGN KEY (`quoteId`) REFERENCES `quotes` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `quote_revisions` WRITE;
/*!40000 ALTER TABLE `quote_revisions` DISABLE KEYS */;
INSERT INTO `quote_revisions` VALUES ('01a2f5ca-f9ac-7521-91db-c58e17d682eb',1,'{\"customerId\":\"01a2f5ca-f82f-742f-85c5-38454ba40679\",\"customerName\":\"Confidential Ltd\",\"shipTo\":null,\"discountPct\":0,\"total\":862.43,\"lines\":[{\"itemId\":\"01a2f5ca-f789-744c-870e-bae431d23066\",\"qty\":1,\"unitPrice\":862.43,\"id\":\"01a2f5ca-f9a9-74b2-b74b-4435610e2cee\",\"sku\":\"PART\",\"itemName\":\"Part\",\"uom\":\"EA\"}]}','[]','Sam Okafor','2027-01-08 14:54:09.836');
/*!40000 ALTER TABLE `quote_revisions` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `quotes`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `quotes` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `opportunityId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `salesOrderId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `revision` int NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerReference` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `validUntil` date DEFAULT NULL,
  `shipTo` mediumtext COLLATE utf8mb4_unicode_ci,
  `discountPct` decimal(18,4) NOT NULL,
  `total` decimal(18,4) NOT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  UNIQUE KEY `salesOrderId` (`salesOrderId`),
  KEY `warehouseId` (`warehouseId`,`status`,`createdAt`),
  KEY `quotes_search` (`warehouseId`,`createdAt`,`id`,`status`,`number`,`customerId`,`customerReference`,`opportunityId`),
  KEY `customerId` (`customerId`),
  KEY `opportunityId` (`opportunityId`),
  KEY `quotes_pipeline` (`warehouseId`,`status`,`total`),
  CONSTRAINT `quotes_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `quotes_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`),
  CONSTRAINT `quotes_ibfk_3` FOREIGN KEY (`opportunityId`) REFERENCES `opportunities` (`id`),
  CONSTRAINT `quotes_ibfk_4` FOREIGN KEY (`salesOrderId`) REFERENCES `sales_orders` (`id`),
  CONSTRAINT `quotes_chk_1` CHECK ((`discountPct` between 0 and 100))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `quotes` WRITE;
/*!40000 ALTER TABLE `quotes` DISABLE KEYS */;
INSERT INTO `quotes` VALUES ('01a2f5ca-f9ac-7521-91db-c58e17d682eb',1,'2027-01-08 14:54:09.836','2027-01-08 14:54:09.836','Q-00001','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f82f-742f-85c5-38454ba40679','01a2f5ca-f999-72ed-827a-a267bc0bb6ac',NULL,1,'draft',NULL,NULL,NULL,0.0000,862.4300,NULL);
/*!40000 ALTER TABLE `quotes` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rate_limits`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rate_limits` (
  `keyHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `expiresAt` datetime(3) NOT NULL,
  `requestCount` int NOT NULL,
  PRIMARY KEY (`keyHash`,`expiresAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rate_limits` WRITE;
/*!40000 ALTER TABLE `rate_limits` DISABLE KEYS */;
/*!40000 ALTER TABLE `rate_limits` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `record_history`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `record_history` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `collection` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `recordId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `action` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `changes` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `userName` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `recordId` (`recordId`)
) ENGINE=InnoDB AUTO_INCREMENT=77 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `record_history` WRITE;
/*!40000 ALTER TABLE `record_history` DISABLE KEYS */;
INSERT INTO `record_history` VALUES (1,'companies','01a2f5ca-f749-75d5-a12e-317ed32bf95f',1,'created','[]',NULL,'2027-01-08 14:54:09.225'),(2,'warehouses','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1,'created','[]',NULL,'2027-01-08 14:54:09.234'),(3,'bins','01a2f5ca-f753-775d-b206-91fa20af9c98',1,'created','[]',NULL,'2027-01-08 14:54:09.235'),(4,'bins','01a2f5ca-f754-72df-bea1-8038807c0c15',1,'created','[]',NULL,'2027-01-08 14:54:09.235'),(5,'bins','01a2f5ca-f754-72df-bea1-8749ac2a60a5',1,'created','[]',NULL,'2027-01-08 14:54:09.235'),(6,'bins','01a2f5ca-f754-72df-bea1-8af1bb1e7718',1,'created','[]',NULL,'2027-01-08 14:54:09.235'),(7,'users','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e',1,'created','[]',NULL,'2027-01-08 14:54:09.244'),(8,'items','01a2f5ca-f789-744c-870e-bae431d23066',1,'created','[]','Maren Holt','2027-01-08 14:54:09.289'),(9,'items','01a2f5ca-f789-744c-870e-bae431d23066',2,'updated','[{\"field\":\"unitCost\",\"oldValue\":0,\"newValue\":731.19},{\"field\":\"unitPrice\",\"oldValue\":0,\"newValue\":862.43}]','Maren Holt','2027-01-08 14:54:09.317'),(10,'items','01a2f5ca-f7b5-72cc-a609-033d4d5cca03',1,'created','[]','Maren Holt','2027-01-08 14:54:09.333'),(11,'webhooks','01a2f5ca-f7c6-7514-8d5b-62b7304e2b67',1,'created','[]','Maren Holt','2027-01-08 14:54:09.350'),(12,'items','01a2f5ca-f7f5-758d-8500-c334834fab91',1,'created','[]','Maren Holt','2027-01-08 14:54:09.397'),(13,'bomRevisions','01a2f5ca-f80b-77eb-885b-e0f906ce37b9',1,'created','[]','Maren Holt','2027-01-08 14:54:09.419'),(14,'bomRevisions','01a2f5ca-f80b-77eb-885b-e0f906ce37b9',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"released\"},{\"field\":\"releasedAt\",\"oldValue\":null,\"newValue\":\"2027-01-08T14:54:09.442Z\"}]','Maren Holt','2027-01-08 14:54:09.443'),(15,'items','01a2f5ca-f7b5-72cc-a609-033d4d5cca03',2,'updated','[{\"field\":\"currentRevision\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-08 14:54:09.445'),(16,'customers','01a2f5ca-f82f-742f-85c5-38454ba40679',1,'created','[]','Maren Holt','2027-01-08 14:54:09.455'),(17,'customers','01a2f5ca-f82f-742f-85c5-38454ba40679',2,'updated','[{\"field\":\"email\",\"oldValue\":null,\"newValue\":\"buyer@customer.test\"}]','Maren Holt','2027-01-08 14:54:09.467'),(18,'suppliers','01a2f5ca-f846-750b-bc86-183187ebfb5d',1,'created','[]','Maren Holt','2027-01-08 14:54:09.478'),(19,'suppliers','01a2f5ca-f846-750b-bc86-183187ebfb5d',2,'updated','[{\"field\":\"email\",\"oldValue\":null,\"newValue\":\"seller@supplier.test\"}]','Maren Holt','2027-01-08 14:54:09.487'),(20,'users','01a2f5ca-f862-714c-bd32-7f555cef0983',1,'created','[]','Maren Holt','2027-01-08 14:54:09.506'),(21,'users','01a2f5ca-f86c-7715-a953-c49e65f60823',1,'created','[]','Maren Holt','2027-01-08 14:54:09.516'),(22,'webhooks','01a2f5ca-f7c6-7514-8d5b-62b7304e2b67',2,'updated','[{\"field\":\"active\",\"oldValue\":true,\"newValue\":false}]','Maren Holt','2027-01-08 14:54:09.527'),(23,'users','01a2f5ca-f881-72ea-80b8-bde3e0e64c51',1,'created','[]','Maren Holt','2027-01-08 14:54:09.537'),(24,'bins','01a2f5ca-f88c-74b7-a16b-0ca8f8419625',1,'created','[]','Maren Holt','2027-01-08 14:54:09.548'),(25,'bins','01a2f5ca-f897-7108-a172-63df3a16c624',1,'created','[]','Maren Holt','2027-01-08 14:54:09.559'),(26,'purchaseOrders','01a2f5ca-f8a6-768e-a24d-7743850c592a',1,'created','[]','Maren Holt','2027-01-08 14:54:09.574'),(27,'purchaseOrders','01a2f5ca-f8a6-768e-a24d-7743850c592a',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-08 14:54:09.588'),(28,'purchaseOrders','01a2f5ca-f8a6-768e-a24d-7743850c592a',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"received\"},{\"line\":\"PART\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":10}]','Maren Holt','2027-01-08 14:54:09.620'),(29,'salesOrders','01a2f5ca-f901-7747-9147-afa48d79dc85',1,'created','[]','Maren Holt','2027-01-08 14:54:09.665'),(30,'salesOrders','01a2f5ca-f91b-734a-b3ac-9e17e6b559a4',1,'created','[]','Maren Holt','2027-01-08 14:54:09.691'),(31,'salesOrders','01a2f5ca-f91b-734a-b3ac-9e17e6b559a4',2,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"packing\"},{\"field\":\"pickerName\",\"oldValue\":null,\"newValue\":\"Maren Holt\"},{\"line\":\"PART\",\"field\":\"qtyPicked\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-08 14:54:09.723'),(32,'salesOrders','01a2f5ca-f91b-734a-b3ac-9e17e6b559a4',3,'updated','[{\"field\":\"status\",\"oldValue\":\"packing\",\"newValue\":\"packed\"}]','Maren Holt','2027-01-08 14:54:09.748'),(33,'workOrders','01a2f5ca-f960-77af-9996-3c820d84e7ce',1,'created','[]','Maren Holt','2027-01-08 14:54:09.760'),(34,'workOrders','01a2f5ca-f960-77af-9996-3c820d84e7ce',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"released\"},{\"field\":\"revision\",\"oldValue\":null,\"newValue\":1},{\"line\":\"PART\",\"field\":\"qtyPer\",\"oldValue\":null,\"newValue\":1},{\"line\":\"PART\",\"field\":\"qtyRequired\",\"oldValue\":null,\"newValue\":10}]','Maren Holt','2027-01-08 14:54:09.780'),(35,'workOrders','01a2f5ca-f960-77af-9996-3c820d84e7ce',3,'updated','[{\"field\":\"status\",\"oldValue\":\"released\",\"newValue\":\"in_progress\"},{\"field\":\"issuedCost\",\"oldValue\":0,\"newValue\":731.19},{\"line\":\"PART\",\"field\":\"qtyIssued\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-08 14:54:09.803'),(36,'opportunities','01a2f5ca-f999-72ed-827a-a267bc0bb6ac',1,'created','[]','Sam Okafor','2027-01-08 14:54:09.817'),(37,'quotes','01a2f5ca-f9ac-7521-91db-c58e17d682eb',1,'created','[]','Sam Okafor','2027-01-08 14:54:09.836'),(38,'rentalUnits','01a2f5ca-f9d1-774f-9146-d3e76f32e839',1,'created','[]','Maren Holt','2027-01-08 14:54:09.873'),(39,'rentalCheckouts','01a2f5ca-f9d8-750a-b371-8dd6b5516793',1,'created','[]','Maren Holt','2027-01-08 14:54:09.891'),(40,'rentalUnits','01a2f5ca-f9d1-774f-9146-d3e76f32e839',2,'updated','[{\"field\":\"state\",\"oldValue\":\"available\",\"newValue\":\"rented\"},{\"field\":\"rentalType\",\"oldValue\":null,\"newValue\":\"rental\"},{\"field\":\"dueDate\",\"oldValue\":null,\"newValue\":\"2999-01-01\"},{\"field\":\"customerName\",\"oldValue\":null,\"newValue\":\"Confidential Ltd\"}]','Maren Holt','2027-01-08 14:54:09.894'),(41,'items','01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1',1,'created','[]','Maren Holt','2027-01-08 14:54:09.915'),(42,'customers','01a2f5ca-fa10-72e7-b94f-47efec284396',1,'created','[]','Maren Holt','2027-01-08 14:54:09.936'),(43,'salesOrders','01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb',1,'created','[]','Maren Holt','2027-01-08 14:54:09.951'),(44,'salesOrders','01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb',2,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"packing\"},{\"field\":\"pickerName\",\"oldValue\":null,\"newValue\":\"Maren Holt\"},{\"line\":\"ITEM-003\",\"field\":\"qtyPicked\",\"oldValue\":0,\"newValue\":1},{\"line\":\"ITEM-003\",\"field\":\"shortReason\",\"oldValue\":null,\"newValue\":\"Not enough in stock\"}]','Maren Holt','2027-01-08 14:54:09.975'),(45,'salesOrders','01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb',3,'updated','[{\"field\":\"status\",\"oldValue\":\"packing\",\"newValue\":\"packed\"}]','Maren Holt','2027-01-08 14:54:09.991'),(46,'salesOrders','01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb',4,'updated','[{\"field\":\"status\",\"oldValue\":\"packed\",\"newValue\":\"shipped\"},{\"field\":\"carrier\",\"oldValue\":null,\"newValue\":\"UPS\"},{\"field\":\"trackingNo\",\"oldValue\":null,\"newValue\":\"1Z-005\"},{\"field\":\"shippedAt\",\"oldValue\":null,\"newValue\":\"2027-01-08T14:54:10.008Z\"}]','Maren Holt','2027-01-08 14:54:10.012'),(47,'salesOrders','401df16d-8494-5a7f-a24d-c9348b9fa832',1,'created','[]','Maren Holt','2027-01-08 14:54:10.012'),(48,'salesOrders','01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb',5,'updated','[]','Maren Holt','2027-01-08 14:54:10.051'),(49,'items','01a2f5ca-fa9f-7788-aec8-d95a5423f088',1,'created','[]','Maren Holt','2027-01-08 14:54:10.079'),(50,'suppliers','01a2f5ca-faab-771b-b066-3a8f638d2fb8',1,'created','[]','Maren Holt','2027-01-08 14:54:10.090'),(51,'purchaseOrders','01a2f5ca-fab7-764f-a0e5-03c66f4a0acc',1,'created','[]','Maren Holt','2027-01-08 14:54:10.103'),(52,'purchaseOrders','01a2f5ca-fab7-764f-a0e5-03c66f4a0acc',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-08 14:54:10.114'),(53,'items','01a2f5ca-facc-73d3-8b8d-e4a77b339581',1,'created','[]','Maren Holt','2027-01-08 14:54:10.124'),(54,'suppliers','01a2f5ca-fad5-7601-811e-440221918910',1,'created','[]','Maren Holt','2027-01-08 14:54:10.133'),(55,'purchaseOrders','01a2f5ca-fae2-7253-aed9-36bb9b143522',1,'created','[]','Maren Holt','2027-01-08 14:54:10.146'),(56,'purchaseOrders','01a2f5ca-fae2-7253-aed9-36bb9b143522',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-08 14:54:10.157'),(57,'items','01a2f5ca-fafa-7701-8518-0994589e845d',1,'created','[]','Maren Holt','2027-01-08 14:54:10.170'),(58,'suppliers','01a2f5ca-fb03-730c-84c7-9ac2705c714e',1,'created','[]','Maren Holt','2027-01-08 14:54:10.179'),(59,'purchaseOrders','01a2f5ca-fb0d-777d-8f11-f009898c515e',1,'created','[]','Maren Holt','2027-01-08 14:54:10.189'),(60,'purchaseOrders','01a2f5ca-fb0d-777d-8f11-f009898c515e',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-08 14:54:10.199'),(61,'items','01a2f5ca-fb22-725b-bc56-34cca5efdaa6',1,'created','[]','Maren Holt','2027-01-08 14:54:10.210'),(62,'suppliers','01a2f5ca-fb2a-76ab-8022-29e2a4a7a8d9',1,'created','[]','Maren Holt','2027-01-08 14:54:10.218'),(63,'purchaseOrders','01a2f5ca-fb37-7483-b3c1-eb991e34988d',1,'created','[]','Maren Holt','2027-01-08 14:54:10.231'),(64,'purchaseOrders','01a2f5ca-fb37-7483-b3c1-eb991e34988d',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-08 14:54:10.240'),(65,'items','01a2f5ca-fb4b-70e8-b9a4-652b25095fc8',1,'created','[]','Maren Holt','2027-01-08 14:54:10.251'),(66,'suppliers','01a2f5ca-fb53-70a7-a79f-6e77e1c99b25',1,'created','[]','Maren Holt','2027-01-08 14:54:10.259'),(67,'purchaseOrders','01a2f5ca-fb5f-75da-9cbe-63f481c26af3',1,'created','[]','Maren Holt','2027-01-08 14:54:10.271'),(68,'purchaseOrders','01a2f5ca-fb5f-75da-9cbe-63f481c26af3',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-08 14:54:10.282'),(69,'items','01a2f5ca-fb74-7745-a185-4acdf338905a',1,'created','[]','Maren Holt','2027-01-08 14:54:10.292'),(70,'suppliers','01a2f5ca-fb7d-76a6-9f98-845e00898d2d',1,'created','[]','Maren Holt','2027-01-08 14:54:10.301'),(71,'purchaseOrders','01a2f5ca-fb8a-77a1-99b0-ded26fdb4c54',1,'created','[]','Maren Holt','2027-01-08 14:54:10.314'),(72,'purchaseOrders','01a2f5ca-fb8a-77a1-99b0-ded26fdb4c54',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-08 14:54:10.323'),(73,'users','01a2f5ca-fb9d-740a-9a98-7f4f39b52d9c',1,'created','[]','Maren Holt','2027-01-08 14:54:10.333'),(74,'purchaseOrders','01a2f5ca-fb5f-75da-9cbe-63f481c26af3',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"partial\"},{\"line\":\"discarded\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-08 14:54:10.434'),(75,'purchaseOrders','01a2f5ca-fb37-7483-b3c1-eb991e34988d',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"partial\"},{\"line\":\"rejected\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-08 14:54:10.449'),(76,'purchaseOrders','01a2f5ca-fae2-7253-aed9-36bb9b143522',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"received\"},{\"line\":\"synced\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":5}]','Oscar Reyes','2027-01-08 14:54:10.468');
/*!40000 ALTER TABLE `record_history` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rental_checkouts`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rental_checkouts` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `rentalType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `dueDate` date NOT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  `units` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  PRIMARY KEY (`id`),
  KEY `warehouseId` (`warehouseId`),
  KEY `customerId` (`customerId`),
  CONSTRAINT `rental_checkouts_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `rental_checkouts_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rental_checkouts` WRITE;
/*!40000 ALTER TABLE `rental_checkouts` DISABLE KEYS */;
INSERT INTO `rental_checkouts` VALUES ('01a2f5ca-f9d8-750a-b371-8dd6b5516793',1,'2027-01-08 14:54:09.891','2027-01-08 14:54:09.891','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f82f-742f-85c5-38454ba40679','rental','2999-01-01',NULL,'[{\"itemId\":\"01a2f5ca-f7f5-758d-8500-c334834fab91\",\"serial\":\"A-UNIT\",\"conditionNote\":null,\"warrantyEnd\":null,\"subscriptionEnd\":null}]');
/*!40000 ALTER TABLE `rental_checkouts` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rental_units`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rental_units` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `serial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `state` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `checkoutId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `rentalType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `dueDate` date DEFAULT NULL,
  `returnBinId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `conditionNote` text COLLATE utf8mb4_unicode_ci,
  `warrantyEnd` date DEFAULT NULL,
  `subscriptionEnd` date DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `serial` (`serial`),
  KEY `itemId` (`itemId`,`serial`),
  KEY `warehouseId` (`warehouseId`,`dueDate`),
  KEY `customerId` (`customerId`),
  CONSTRAINT `rental_units_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `rental_units_ibfk_2` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `rental_units_ibfk_3` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rental_units` WRITE;
/*!40000 ALTER TABLE `rental_units` DISABLE KEYS */;
INSERT INTO `rental_units` VALUES ('01a2f5ca-f9d1-774f-9146-d3e76f32e839',2,'2027-01-08 14:54:09.873','2027-01-08 14:54:09.894','01a2f5ca-f7f5-758d-8500-c334834fab91','A-UNIT','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','rented','01a2f5ca-f9d8-750a-b371-8dd6b5516793','01a2f5ca-f82f-742f-85c5-38454ba40679','rental','2999-01-01','01a2f5ca-f88c-74b7-a16b-0ca8f8419625',NULL,NULL,NULL);
/*!40000 ALTER TABLE `rental_units` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `replica_pins`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `replica_pins` (
  `recordId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `pinnedAt` datetime(3) NOT NULL,
  PRIMARY KEY (`recordId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `replica_pins` WRITE;
/*!40000 ALTER TABLE `replica_pins` DISABLE KEYS */;
/*!40000 ALTER TABLE `replica_pins` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sales_order_allocations`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sales_order_allocations` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `fromBinId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  CONSTRAINT `sales_order_allocations_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `sales_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `sales_order_allocations_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_order_allocations` WRITE;
/*!40000 ALTER TABLE `sales_order_allocations` DISABLE KEYS */;
INSERT INTO `sales_order_allocations` VALUES ('01a2f5ca-f91b-734a-b3ac-9e17e6b559a4',0,'01a2f5ca-f789-744c-870e-bae431d23066','A-LOT','01a2f5ca-f88c-74b7-a16b-0ca8f8419625',1.0000),('01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb',0,'01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1','','01a2f5ca-f88c-74b7-a16b-0ca8f8419625',1.0000);
/*!40000 ALTER TABLE `sales_order_allocations` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sales_order_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sales_order_lines` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyOrdered` decimal(18,4) NOT NULL,
  `qtyPicked` decimal(18,4) NOT NULL,
  `unitPrice` decimal(18,4) NOT NULL,
  `shortReason` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  PRIMARY KEY (`orderId`,`position`),
  UNIQUE KEY `id` (`id`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `sales_order_lines_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `sales_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `sales_order_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `sales_order_lines_chk_1` CHECK ((`qtyOrdered` > 0)),
  CONSTRAINT `sales_order_lines_chk_2` CHECK ((`qtyPicked` between 0 and `qtyOrdered`))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_order_lines` WRITE;
/*!40000 ALTER TABLE `sales_order_lines` DISABLE KEYS */;
INSERT INTO `sales_order_lines` VALUES ('01a2f5ca-f901-7747-9147-afa48d79dc85',0,'01a2f5ca-f8ff-77eb-ad93-ebf5c70be952','01a2f5ca-f789-744c-870e-bae431d23066',10.0000,0.0000,862.4300,NULL),('01a2f5ca-f91b-734a-b3ac-9e17e6b559a4',0,'01a2f5ca-f91a-71b1-a88d-4b9fe9222bfb','01a2f5ca-f789-744c-870e-bae431d23066',1.0000,1.0000,862.4300,NULL),('01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb',0,'01a2f5ca-fa1c-704a-8e8f-ab96efb6f40d','01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1',2.0000,1.0000,0.0000,'Not enough in stock'),('401df16d-8494-5a7f-a24d-c9348b9fa832',0,'780ce75b-b0aa-52d0-ad04-ac35b5061105','01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1',1.0000,0.0000,0.0000,NULL);
/*!40000 ALTER TABLE `sales_order_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sales_order_returns`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sales_order_returns` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  CONSTRAINT `sales_order_returns_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `sales_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `sales_order_returns_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_order_returns` WRITE;
/*!40000 ALTER TABLE `sales_order_returns` DISABLE KEYS */;
INSERT INTO `sales_order_returns` VALUES ('01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb',0,'01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1','',1.0000);
/*!40000 ALTER TABLE `sales_order_returns` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sales_orders`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sales_orders` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `quoteId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `backorderOfId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `externalId` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerReference` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `dueDate` date DEFAULT NULL,
  `shipTo` mediumtext COLLATE utf8mb4_unicode_ci,
  `discountPct` decimal(18,4) NOT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  `pickerName` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `carrier` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `trackingNo` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `shippedAt` datetime(3) DEFAULT NULL,
  `searchKey` varbinary(1650) NOT NULL DEFAULT '',
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  UNIQUE KEY `quoteId` (`quoteId`),
  UNIQUE KEY `backorderOfId` (`backorderOfId`),
  UNIQUE KEY `externalId` (`externalId`),
  KEY `warehouseId` (`warehouseId`,`status`,`dueDate`),
  KEY `shippedAt` (`shippedAt`),
  KEY `customerId` (`customerId`),
  KEY `sales_orders_invoices` (`warehouseId`,`status`,`shippedAt`,`id`,`number`,`customerId`,`customerReference`,`discountPct`),
  KEY `sales_orders_search_key` (`warehouseId`,`createdAt`,`id`,`status`,`number`,`customerId`,`customerReference`,`trackingNo`,`searchKey`),
  CONSTRAINT `sales_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `sales_orders_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_orders` WRITE;
/*!40000 ALTER TABLE `sales_orders` DISABLE KEYS */;
INSERT INTO `sales_orders` VALUES ('01a2f5ca-f901-7747-9147-afa48d79dc85',1,'2027-01-08 14:54:09.665','2027-01-08 14:54:09.665','A-SO','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f82f-742f-85c5-38454ba40679',NULL,NULL,'A-EXT','open',NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL,NULL,_binary 'A-SO  '),('01a2f5ca-f91b-734a-b3ac-9e17e6b559a4',3,'2027-01-08 14:54:09.691','2027-01-08 14:54:09.748','A-PACKED','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f82f-742f-85c5-38454ba40679',NULL,NULL,NULL,'packed',NULL,NULL,NULL,0.0000,NULL,'Maren Holt',NULL,NULL,NULL,_binary 'A-PACKED  '),('01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb',5,'2027-01-08 14:54:09.951','2027-01-08 14:54:10.051','SO-00001','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-fa10-72e7-b94f-47efec284396',NULL,NULL,NULL,'shipped',NULL,NULL,NULL,0.0000,NULL,'Maren Holt','UPS','1Z-005','2027-01-08 14:54:10.008',_binary 'SO-00001  1Z-005'),('401df16d-8494-5a7f-a24d-c9348b9fa832',1,'2027-01-08 14:54:10.012','2027-01-08 14:54:10.012','SO-00001-B1','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-fa10-72e7-b94f-47efec284396',NULL,'01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb',NULL,'open',NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL,NULL,_binary 'SO-00001-B1  ');
/*!40000 ALTER TABLE `sales_orders` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `short_item_cursors`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `short_item_cursors` (
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `sequenceNumber` bigint DEFAULT NULL,
  `today` date DEFAULT NULL,
  PRIMARY KEY (`warehouseId`),
  CONSTRAINT `short_item_cursors_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `short_item_cursors` WRITE;
/*!40000 ALTER TABLE `short_item_cursors` DISABLE KEYS */;
/*!40000 ALTER TABLE `short_item_cursors` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `short_items`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `short_items` (
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `sortKey` varchar(384) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `sku` varchar(128) COLLATE utf8mb4_unicode_ci NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `barcode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `supplyType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `isDraftable` tinyint(1) NOT NULL,
  PRIMARY KEY (`warehouseId`,`itemId`),
  KEY `warehouseId` (`warehouseId`,`sortKey`),
  CONSTRAINT `short_items_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `short_item_cursors` (`warehouseId`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `short_items` WRITE;
/*!40000 ALTER TABLE `short_items` DISABLE KEYS */;
/*!40000 ALTER TABLE `short_items` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sign_in_codes`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sign_in_codes` (
  `email` varchar(254) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `salt` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `codeHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `attemptCount` int NOT NULL,
  `expiresAt` datetime(3) NOT NULL,
  PRIMARY KEY (`email`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sign_in_codes` WRITE;
/*!40000 ALTER TABLE `sign_in_codes` DISABLE KEYS */;
/*!40000 ALTER TABLE `sign_in_codes` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `stock_balances`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `stock_balances` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `binId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`itemId`,`lotOrSerial`,`binId`),
  KEY `binId` (`binId`),
  CONSTRAINT `stock_balances_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `stock_balances` WRITE;
/*!40000 ALTER TABLE `stock_balances` DISABLE KEYS */;
INSERT INTO `stock_balances` VALUES ('01a2f5ca-f789-744c-870e-bae431d23066','A-LOT','01a2f5ca-f754-72df-bea1-8038807c0c15','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1.0000),('01a2f5ca-f789-744c-870e-bae431d23066','A-LOT','01a2f5ca-f88c-74b7-a16b-0ca8f8419625','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',8.0000),('01a2f5ca-f7f5-758d-8500-c334834fab91','A-UNIT','01a2f5ca-f754-72df-bea1-8af1bb1e7718','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1.0000),('01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1','','01a2f5ca-f754-72df-bea1-8749ac2a60a5','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1.0000),('01a2f5ca-facc-73d3-8b8d-e4a77b339581','','01a2f5ca-f753-775d-b206-91fa20af9c98','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',5.0000),('01a2f5ca-fb22-725b-bc56-34cca5efdaa6','','01a2f5ca-f753-775d-b206-91fa20af9c98','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1.0000),('01a2f5ca-fb4b-70e8-b9a4-652b25095fc8','','01a2f5ca-f753-775d-b206-91fa20af9c98','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1.0000);
/*!40000 ALTER TABLE `stock_balances` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `stock_txns`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `stock_txns` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `type` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `refType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `refId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `payload` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `postedAt` datetime(3) NOT NULL,
  `decidedById` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `declineReason` text COLLATE utf8mb4_unicode_ci,
  `reversedById` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `warehouseId` (`warehouseId`,`status`,`postedAt`),
  KEY `warehouseId_2` (`warehouseId`,`type`,`status`,`postedAt`),
  KEY `refId` (`refId`),
  KEY `userId` (`userId`),
  KEY `decidedById` (`decidedById`),
  CONSTRAINT `stock_txns_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`),
  CONSTRAINT `stock_txns_ibfk_2` FOREIGN KEY (`decidedById`) REFERENCES `users` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `stock_txns` WRITE;
/*!40000 ALTER TABLE `stock_txns` DISABLE KEYS */;
INSERT INTO `stock_txns` VALUES ('01a2f5ca-f8bb-748d-a179-2a8d573120b0','receipt','posted','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','purchaseOrder','01a2f5ca-f8a6-768e-a24d-7743850c592a','{\"id\":\"01a2f5ca-f8bb-748d-a179-2a8d573120b0\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f5ca-f8a6-768e-a24d-7743850c592a\",\"lines\":[{\"itemId\":\"01a2f5ca-f789-744c-870e-bae431d23066\",\"lotOrSerial\":\"A-LOT\",\"qty\":10,\"toBinId\":\"01a2f5ca-f88c-74b7-a16b-0ca8f8419625\"}],\"warehouseId\":\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\"}','2027-01-08 14:54:09.612','2027-01-08 14:54:09.612',NULL,NULL,NULL),('01a2f5ca-f8e2-76dc-be3a-a26a3b54d929','receipt','held','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','purchaseOrder','01a2f5ca-f8a6-768e-a24d-7743850c592a','{\"id\":\"01a2f5ca-f8e2-76dc-be3a-a26a3b54d929\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f5ca-f8a6-768e-a24d-7743850c592a\",\"lines\":[{\"itemId\":\"01a2f5ca-f789-744c-870e-bae431d23066\",\"lotOrSerial\":\"A-LOT\",\"qty\":10,\"toBinId\":\"01a2f5ca-f88c-74b7-a16b-0ca8f8419625\"}],\"requestApproval\":true,\"warehouseId\":\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\"}','2027-01-08 14:54:09.642','2027-01-08 14:54:09.642',NULL,NULL,NULL),('01a2f5ca-f924-73b1-b1f2-bd34c60dd9c6','pick','posted','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','salesOrder','01a2f5ca-f91b-734a-b3ac-9e17e6b559a4','{\"id\":\"01a2f5ca-f924-73b1-b1f2-bd34c60dd9c6\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f5ca-f91b-734a-b3ac-9e17e6b559a4\",\"lines\":[{\"itemId\":\"01a2f5ca-f789-744c-870e-bae431d23066\",\"lotOrSerial\":\"A-LOT\",\"qty\":1,\"fromBinId\":\"01a2f5ca-f88c-74b7-a16b-0ca8f8419625\"}],\"completesStage\":true,\"shortReasons\":[{\"itemId\":\"01a2f5ca-f789-744c-870e-bae431d23066\",\"reason\":\"Not enough in stock\"}],\"warehouseId\":\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\"}','2027-01-08 14:54:09.711','2027-01-08 14:54:09.711',NULL,NULL,NULL),('01a2f5ca-f946-709d-8cde-8d078050968c','pack','posted','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','salesOrder','01a2f5ca-f91b-734a-b3ac-9e17e6b559a4','{\"id\":\"01a2f5ca-f946-709d-8cde-8d078050968c\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f5ca-f91b-734a-b3ac-9e17e6b559a4\",\"carton\":{\"id\":\"70eb1bb4-9652-4283-9af5-4fe93e58f941\",\"weightKg\":2.5},\"lines\":[{\"itemId\":\"01a2f5ca-f789-744c-870e-bae431d23066\",\"lotOrSerial\":\"A-LOT\",\"qty\":1}],\"completesStage\":true,\"warehouseId\":\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\"}','2027-01-08 14:54:09.746','2027-01-08 14:54:09.746',NULL,NULL,NULL),('01a2f5ca-f97d-7289-9f70-ef8c2c8f7f27','issue','posted','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','workOrder','01a2f5ca-f960-77af-9996-3c820d84e7ce','{\"id\":\"01a2f5ca-f97d-7289-9f70-ef8c2c8f7f27\",\"type\":\"issue\",\"refType\":\"workOrder\",\"refId\":\"01a2f5ca-f960-77af-9996-3c820d84e7ce\",\"lines\":[{\"itemId\":\"01a2f5ca-f789-744c-870e-bae431d23066\",\"lotOrSerial\":\"A-LOT\",\"qty\":1,\"fromBinId\":\"01a2f5ca-f88c-74b7-a16b-0ca8f8419625\"}],\"warehouseId\":\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\"}','2027-01-08 14:54:09.799','2027-01-08 14:54:09.799',NULL,NULL,NULL),('01a2f5ca-f9b8-747e-8263-44b5c873b925','adjust','posted','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e',NULL,NULL,'{\"id\":\"01a2f5ca-f9b8-747e-8263-44b5c873b925\",\"type\":\"adjust\",\"warehouseId\":\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\",\"reason\":\"Opening stock\",\"lines\":[{\"itemId\":\"01a2f5ca-f7f5-758d-8500-c334834fab91\",\"lotOrSerial\":\"A-UNIT\",\"qty\":1,\"toBinId\":\"01a2f5ca-f88c-74b7-a16b-0ca8f8419625\"}]}','2027-01-08 14:54:09.858','2027-01-08 14:54:09.858',NULL,NULL,NULL),('01a2f5ca-f9d8-750a-b371-8dd6b5516793','rentalOut','posted','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e',NULL,NULL,'{\"id\":\"01a2f5ca-f9d8-750a-b371-8dd6b5516793\",\"type\":\"rentalOut\",\"customerId\":\"01a2f5ca-f82f-742f-85c5-38454ba40679\",\"rentalType\":\"rental\",\"dueDate\":\"2999-01-01\",\"lines\":[{\"itemId\":\"01a2f5ca-f7f5-758d-8500-c334834fab91\",\"lotOrSerial\":\"A-UNIT\",\"qty\":1}],\"warehouseId\":\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\"}','2027-01-08 14:54:09.887','2027-01-08 14:54:09.887',NULL,NULL,NULL),('01a2f5ca-fa04-7147-b6dd-4a040cca1ec3','adjust','posted','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e',NULL,NULL,'{\"id\":\"01a2f5ca-fa04-7147-b6dd-4a040cca1ec3\",\"type\":\"adjust\",\"reason\":\"Opening stock\",\"lines\":[{\"itemId\":\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1\",\"qty\":1,\"toBinId\":\"01a2f5ca-f88c-74b7-a16b-0ca8f8419625\"}],\"warehouseId\":\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\"}','2027-01-08 14:54:09.929','2027-01-08 14:54:09.929',NULL,NULL,NULL),('01a2f5ca-fa2b-74db-b2da-d77e8d8d27dd','pick','posted','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','salesOrder','01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb','{\"id\":\"01a2f5ca-fa2b-74db-b2da-d77e8d8d27dd\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\",\"lines\":[{\"itemId\":\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1\",\"qty\":1,\"fromBinId\":\"01a2f5ca-f88c-74b7-a16b-0ca8f8419625\"}],\"completesStage\":true,\"shortReasons\":[{\"itemId\":\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1\",\"reason\":\"Not enough in stock\"}],\"warehouseId\":\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\"}','2027-01-08 14:54:09.972','2027-01-08 14:54:09.972',NULL,NULL,NULL),('01a2f5ca-fa3d-7610-94d3-3fab8bf23eb7','pack','posted','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','salesOrder','01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb','{\"id\":\"01a2f5ca-fa3d-7610-94d3-3fab8bf23eb7\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\",\"carton\":{\"id\":\"e4ecf62d-7591-4154-b8e1-24ef9227632d\",\"weightKg\":2.5},\"lines\":[{\"itemId\":\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1\",\"qty\":1}],\"completesStage\":true,\"warehouseId\":\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\"}','2027-01-08 14:54:09.990','2027-01-08 14:54:09.990',NULL,NULL,NULL),('01a2f5ca-fa4d-760b-a50f-b8fd38990726','shipment','posted','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','salesOrder','01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb','{\"id\":\"01a2f5ca-fa4d-760b-a50f-b8fd38990726\",\"type\":\"shipment\",\"refType\":\"salesOrder\",\"refId\":\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\",\"carrier\":\"UPS\",\"trackingNo\":\"1Z-005\",\"createBackorder\":true,\"warehouseId\":\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\"}','2027-01-08 14:54:10.008','2027-01-08 14:54:10.008',NULL,NULL,NULL),('01a2f5ca-fa6d-742d-9439-a9547acc2a52','return','posted','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','salesOrder','01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb','{\"id\":\"01a2f5ca-fa6d-742d-9439-a9547acc2a52\",\"type\":\"return\",\"refType\":\"salesOrder\",\"refId\":\"01a2f5ca-fa1f-77be-b79d-2e3c4b80e8bb\",\"lines\":[{\"itemId\":\"01a2f5ca-f9fb-7663-9c17-0eba66d0c8a1\",\"qty\":1}],\"warehouseId\":\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\"}','2027-01-08 14:54:10.047','2027-01-08 14:54:10.047',NULL,NULL,NULL),('01a2f5ca-fbf9-7488-b05e-2bd00bd14975','receipt','posted','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','purchaseOrder','01a2f5ca-fb5f-75da-9cbe-63f481c26af3','{\"id\":\"01a2f5ca-fbf9-7488-b05e-2bd00bd14975\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f5ca-fb5f-75da-9cbe-63f481c26af3\",\"lines\":[{\"itemId\":\"01a2f5ca-fb4b-70e8-b9a4-652b25095fc8\",\"qty\":1}],\"warehouseId\":\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\"}','2027-01-08 14:54:10.431','2027-01-08 14:54:10.431',NULL,NULL,NULL),('01a2f5ca-fc09-705d-abea-e398434f2891','receipt','posted','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e','purchaseOrder','01a2f5ca-fb37-7483-b3c1-eb991e34988d','{\"id\":\"01a2f5ca-fc09-705d-abea-e398434f2891\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f5ca-fb37-7483-b3c1-eb991e34988d\",\"lines\":[{\"itemId\":\"01a2f5ca-fb22-725b-bc56-34cca5efdaa6\",\"qty\":1}],\"warehouseId\":\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\"}','2027-01-08 14:54:10.446','2027-01-08 14:54:10.446',NULL,NULL,NULL),('01a2f5ca-fc16-7318-9518-b9d794f10c51','receipt','held','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-fb9d-740a-9a98-7f4f39b52d9c','purchaseOrder','01a2f5ca-fb0d-777d-8f11-f009898c515e','{\"id\":\"01a2f5ca-fc16-7318-9518-b9d794f10c51\",\"type\":\"receipt\",\"warehouseId\":\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\",\"createdAt\":\"2027-01-08T14:54:10.454Z\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f5ca-fb0d-777d-8f11-f009898c515e\",\"lines\":[{\"itemId\":\"01a2f5ca-fafa-7701-8518-0994589e845d\",\"qty\":5}],\"requestApproval\":true}','2027-01-08 14:54:10.454','2027-01-08 14:54:10.465',NULL,NULL,NULL),('01a2f5ca-fc19-75e8-8573-ab0d0892c577','receipt','posted','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-fb9d-740a-9a98-7f4f39b52d9c','purchaseOrder','01a2f5ca-fae2-7253-aed9-36bb9b143522','{\"id\":\"01a2f5ca-fc19-75e8-8573-ab0d0892c577\",\"type\":\"receipt\",\"warehouseId\":\"01a2f5ca-f752-76cc-b30f-1a5afd83d7aa\",\"createdAt\":\"2027-01-08T14:54:10.456Z\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f5ca-fae2-7253-aed9-36bb9b143522\",\"lines\":[{\"itemId\":\"01a2f5ca-facc-73d3-8b8d-e4a77b339581\",\"qty\":5}]}','2027-01-08 14:54:10.456','2027-01-08 14:54:10.465',NULL,NULL,NULL),('19b60bf9-d2e9-4094-946b-fcf61b2994fd','receipt','discarded','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f75c-7202-93ae-f697f9c7fa4e',NULL,NULL,'{}','2027-01-08 14:54:09.653','2027-01-08 14:54:09.653',NULL,NULL,NULL);
/*!40000 ALTER TABLE `stock_txns` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `suppliers`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `suppliers` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `externalId` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `email` varchar(254) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `phone` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `address` mediumtext COLLATE utf8mb4_unicode_ci,
  `deleted` tinyint(1) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `externalId` (`externalId`),
  KEY `name` (`name`),
  KEY `suppliers_search` (`deleted`,`name`,`id`,`externalId`,`email`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `suppliers` WRITE;
/*!40000 ALTER TABLE `suppliers` DISABLE KEYS */;
INSERT INTO `suppliers` VALUES ('01a2f5ca-f846-750b-bc86-183187ebfb5d',2,'2027-01-08 14:54:09.478','2027-01-08 14:54:09.487','Supplier',NULL,'seller@supplier.test',NULL,NULL,0),('01a2f5ca-faab-771b-b066-3a8f638d2fb8',1,'2027-01-08 14:54:10.090','2027-01-08 14:54:10.090','Supplier-006',NULL,NULL,NULL,NULL,0),('01a2f5ca-fad5-7601-811e-440221918910',1,'2027-01-08 14:54:10.133','2027-01-08 14:54:10.133','Supplier-007',NULL,NULL,NULL,NULL,0),('01a2f5ca-fb03-730c-84c7-9ac2705c714e',1,'2027-01-08 14:54:10.179','2027-01-08 14:54:10.179','Supplier-008',NULL,NULL,NULL,NULL,0),('01a2f5ca-fb2a-76ab-8022-29e2a4a7a8d9',1,'2027-01-08 14:54:10.218','2027-01-08 14:54:10.218','Supplier-009',NULL,NULL,NULL,NULL,0),('01a2f5ca-fb53-70a7-a79f-6e77e1c99b25',1,'2027-01-08 14:54:10.259','2027-01-08 14:54:10.259','Supplier-010',NULL,NULL,NULL,NULL,0),('01a2f5ca-fb7d-76a6-9f98-845e00898d2d',1,'2027-01-08 14:54:10.301','2027-01-08 14:54:10.301','Supplier-011',NULL,NULL,NULL,NULL,0);
/*!40000 ALTER TABLE `suppliers` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `users`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `users` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `kind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `email` varchar(254) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `role` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `active` tinyint(1) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `email` (`email`),
  KEY `warehouseId` (`warehouseId`),
  CONSTRAINT `users_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `users` WRITE;
/*!40000 ALTER TABLE `users` DISABLE KEYS */;
INSERT INTO `users` VALUES ('01a2f5ca-f75c-7202-93ae-f697f9c7fa4e',1,'2027-01-08 14:54:09.244','2027-01-08 14:54:09.244','person','manager@aisleworks.test','Maren Holt','manager','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1),('01a2f5ca-f862-714c-bd32-7f555cef0983',1,'2027-01-08 14:54:09.506','2027-01-08 14:54:09.506','apiKey',NULL,'Shop','sales','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1),('01a2f5ca-f86c-7715-a953-c49e65f60823',1,'2027-01-08 14:54:09.516','2027-01-08 14:54:09.516','person','other@aisleworks.test',NULL,'sales','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1),('01a2f5ca-f881-72ea-80b8-bde3e0e64c51',1,'2027-01-08 14:54:09.537','2027-01-08 14:54:09.537','person','sales@aisleworks.test','Sam Okafor','sales','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1),('01a2f5ca-fb9d-740a-9a98-7f4f39b52d9c',1,'2027-01-08 14:54:10.333','2027-01-08 14:54:10.333','person','operator@aisleworks.test','Oscar Reyes','operator','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1);
/*!40000 ALTER TABLE `users` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `warehouses`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `warehouses` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `timeZone` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `address` mediumtext COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`),
  UNIQUE KEY `name` (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `warehouses` WRITE;
/*!40000 ALTER TABLE `warehouses` DISABLE KEYS */;
INSERT INTO `warehouses` VALUES ('01a2f5ca-f752-76cc-b30f-1a5afd83d7aa',1,'2027-01-08 14:54:09.234','2027-01-08 14:54:09.234','North warehouse','America/Chicago',NULL);
/*!40000 ALTER TABLE `warehouses` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `webhook_deliveries`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `webhook_deliveries` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `webhookId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `eventType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `body` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `attemptCount` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `nextAttemptAt` datetime(3) DEFAULT NULL,
  `lastAttemptAt` datetime(3) DEFAULT NULL,
  `responseStatus` int DEFAULT NULL,
  `failureReason` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `webhookId` (`webhookId`,`id`),
  KEY `webhookId_2` (`webhookId`,`status`),
  KEY `webhookId_3` (`webhookId`,`nextAttemptAt`),
  KEY `createdAt` (`createdAt`),
  CONSTRAINT `webhook_deliveries_ibfk_1` FOREIGN KEY (`webhookId`) REFERENCES `webhooks` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `webhook_deliveries` WRITE;
/*!40000 ALTER TABLE `webhook_deliveries` DISABLE KEYS */;
INSERT INTO `webhook_deliveries` VALUES ('01a2f5ca-f7d7-7102-b307-4eaeac38e4d8','01a2f5ca-f7c6-7514-8d5b-62b7304e2b67','webhook.test','{\"type\":\"webhook.test\",\"timestamp\":\"2027-01-08T14:54:09.367Z\",\"data\":{\"webhookId\":\"01a2f5ca-f7c6-7514-8d5b-62b7304e2b67\"}}','delivered',1,'2027-01-08 14:54:09.367',NULL,'2027-01-08 14:54:09.386',200,NULL);
/*!40000 ALTER TABLE `webhook_deliveries` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `webhook_secrets`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `webhook_secrets` (
  `webhookId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `secret` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  PRIMARY KEY (`webhookId`),
  CONSTRAINT `webhook_secrets_ibfk_1` FOREIGN KEY (`webhookId`) REFERENCES `webhooks` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `webhook_secrets` WRITE;
/*!40000 ALTER TABLE `webhook_secrets` DISABLE KEYS */;
INSERT INTO `webhook_secrets` VALUES ('01a2f5ca-f7c6-7514-8d5b-62b7304e2b67','whsec_wVp9Msz1bHElqQr9XZiipJCGOF3IZ+U74Jh17PtoxAk=');
/*!40000 ALTER TABLE `webhook_secrets` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `webhooks`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `webhooks` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `url` varchar(2000) COLLATE utf8mb4_unicode_ci NOT NULL,
  `eventTypes` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `active` tinyint(1) NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `webhooks` WRITE;
/*!40000 ALTER TABLE `webhooks` DISABLE KEYS */;
INSERT INTO `webhooks` VALUES ('01a2f5ca-f7c6-7514-8d5b-62b7304e2b67',2,'2027-01-08 14:54:09.350','2027-01-08 14:54:09.527','Receiver','http://127.0.0.1:34071/events','[\"salesOrder.statusChanged\"]',0);
/*!40000 ALTER TABLE `webhooks` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `work_order_components`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `work_order_components` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyPer` decimal(18,4) NOT NULL,
  `qtyRequired` decimal(18,4) NOT NULL,
  `qtyIssued` decimal(18,4) NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `work_order_components_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `work_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `work_order_components_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `work_order_components_chk_1` CHECK ((`qtyPer` > 0)),
  CONSTRAINT `work_order_components_chk_2` CHECK ((`qtyIssued` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `work_order_components` WRITE;
/*!40000 ALTER TABLE `work_order_components` DISABLE KEYS */;
INSERT INTO `work_order_components` VALUES ('01a2f5ca-f960-77af-9996-3c820d84e7ce',0,'01a2f5ca-f789-744c-870e-bae431d23066',1.0000,10.0000,1.0000);
/*!40000 ALTER TABLE `work_order_components` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `work_order_issues`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `work_order_issues` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `fromBinId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `issuedCost` decimal(18,4) NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  CONSTRAINT `work_order_issues_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `work_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `work_order_issues_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `work_order_issues` WRITE;
/*!40000 ALTER TABLE `work_order_issues` DISABLE KEYS */;
INSERT INTO `work_order_issues` VALUES ('01a2f5ca-f960-77af-9996-3c820d84e7ce',0,'01a2f5ca-f789-744c-870e-bae431d23066','A-LOT','01a2f5ca-f88c-74b7-a16b-0ca8f8419625',1.0000,731.1900);
/*!40000 ALTER TABLE `work_order_issues` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `work_orders`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `work_orders` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `bomRevisionId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyPlanned` decimal(18,4) NOT NULL,
  `qtyCompleted` decimal(18,4) NOT NULL,
  `dueDate` date DEFAULT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  `issuedCost` decimal(18,4) NOT NULL,
  `outputCost` decimal(18,4) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  KEY `warehouseId` (`warehouseId`,`status`),
  KEY `work_orders_search` (`warehouseId`,`createdAt`,`id`,`status`,`number`,`itemId`),
  KEY `itemId` (`itemId`),
  KEY `bomRevisionId` (`bomRevisionId`),
  CONSTRAINT `work_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `work_orders_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `work_orders_ibfk_3` FOREIGN KEY (`bomRevisionId`) REFERENCES `bom_revisions` (`id`),
  CONSTRAINT `work_orders_chk_1` CHECK ((`qtyPlanned` > 0)),
  CONSTRAINT `work_orders_chk_2` CHECK ((`qtyCompleted` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `work_orders` WRITE;
/*!40000 ALTER TABLE `work_orders` DISABLE KEYS */;
INSERT INTO `work_orders` VALUES ('01a2f5ca-f960-77af-9996-3c820d84e7ce',3,'2027-01-08 14:54:09.760','2027-01-08 14:54:09.803','A-WO','01a2f5ca-f752-76cc-b30f-1a5afd83d7aa','01a2f5ca-f7b5-72cc-a609-033d4d5cca03','01a2f5ca-f80b-77eb-885b-e0f906ce37b9','in_progress',10.0000,0.0000,NULL,NULL,731.1900,0.0000);
/*!40000 ALTER TABLE `work_orders` ENABLE KEYS */;
UNLOCK TABLES;
/*!40103 SET TIME_ZONE=@OLD_TIME_ZONE */;

/*!40101 SET SQL_MODE=@OLD_SQL_MODE */;
/*!40014 SET FOREIGN_KEY_CHECKS=@OLD_FOREIGN_KEY_CHECKS */;
/*!40014 SET UNIQUE_CHECKS=@OLD_UNIQUE_CHECKS */;
/*!40101 SET CHARACTER_SET_CLIENT=@OLD_CHARACTER_SET_CLIENT */;
/*!40101 SET CHARACTER_SET_RESULTS=@OLD_CHARACTER_SET_RESULTS */;
/*!40101 SET COLLATION_CONNECTION=@OLD_COLLATION_CONNECTION */;
/*!40111 SET SQL_NOTES=@OLD_SQL_NOTES */;

