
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
INSERT INTO `auth_tokens` VALUES ('8be00a8c83f227c9ca634e37aad4dff95c2fa49329a399faf978bad4df561860','01a2f229-a6ed-738c-ad90-4e007f802a5f','2027-01-07 21:59:05.738','2027-01-07 21:59:05.732',NULL,NULL,0),('9d2fa6424ff2ceac4b095f5b999141de029ef5811591f33136b4a022c01e7d3d','01a2f229-a640-7012-bc0d-06bb27a8ea6d','2027-01-07 21:59:05.553',NULL,NULL,NULL,0),('e138cf59dd9aada05a1cbdcbf90fd8db559b59e21e13b04e72937a784bdbfad5','01a2f229-b717-7386-a3a6-bece3c6e3c39','2027-01-07 21:59:09.863','2027-01-07 21:59:09.863','Test device','2027-01-07 21:59:10.169',0),('f60367ef8efe7abd46e4e3771790b0dd582c461dd1524b6f91c5e703588aac23','01a2f229-9fb1-7276-b047-fee79c2573bf','2027-01-07 21:59:03.883','2027-01-07 21:59:03.883',NULL,NULL,0);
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
INSERT INTO `bins` VALUES ('01a2f229-9f63-7157-9493-7e3a9e85708f',1,'2027-01-07 21:59:03.779','2027-01-07 21:59:03.779','01a2f229-9f54-7354-844a-0b8eff9ebbc8','RECEIVING','RECEIVING','RECEIVING','RECEIVING','receiving',0),('01a2f229-9f63-7157-9493-82fa9fc80b40',1,'2027-01-07 21:59:03.779','2027-01-07 21:59:03.779','01a2f229-9f54-7354-844a-0b8eff9ebbc8','STAGING','STAGING','STAGING','STAGING','staging',0),('01a2f229-9f63-7157-9493-856e5f2a7bef',1,'2027-01-07 21:59:03.779','2027-01-07 21:59:03.779','01a2f229-9f54-7354-844a-0b8eff9ebbc8','QUARANTINE','QUARANTINE','QUARANTINE','QUARANTINE','quarantine',0),('01a2f229-9f63-7157-9493-8b2dcd86a33a',1,'2027-01-07 21:59:03.779','2027-01-07 21:59:03.779','01a2f229-9f54-7354-844a-0b8eff9ebbc8','AT-CUSTOMER','AT-CUSTOMER','AT-CUSTOMER','AT-CUSTOMER','atCustomer',0),('01a2f229-a751-77bf-ad0e-8cdd406b868e',1,'2027-01-07 21:59:05.809','2027-01-07 21:59:05.809','01a2f229-9f54-7354-844a-0b8eff9ebbc8','A-1','A-1','A-011','A-1','storage',0),('01a2f229-a7d4-75d3-bff4-7b1842a58339',1,'2027-01-07 21:59:05.940','2027-01-07 21:59:05.940','01a2f229-9f54-7354-844a-0b8eff9ebbc8','A-2','A-2','A-012','A-2','storage',0);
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
INSERT INTO `bom_lines` VALUES ('01a2f229-a3aa-7551-abe6-4781396ba4fe',0,'01a2f229-a3aa-7551-abe6-403ede7c8ef5','01a2f229-a0c2-7499-9fc6-12ae4ab06ecb',1.0000);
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
  KEY `createdAt` (`createdAt`),
  CONSTRAINT `bom_revisions_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `bom_revisions` WRITE;
/*!40000 ALTER TABLE `bom_revisions` DISABLE KEYS */;
INSERT INTO `bom_revisions` VALUES ('01a2f229-a3aa-7551-abe6-4781396ba4fe',2,'2027-01-07 21:59:04.874','2027-01-07 21:59:05.064','01a2f229-a1da-7102-8edd-d647d5e832f2',1,'released','2027-01-07 21:59:05.064',NULL);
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
INSERT INTO `cartons` VALUES ('01a2f229-a947-759a-9e2e-532cd7fb7414',0,'674d401a-fee4-427b-9afe-9fba323df098','C-BKAD88N3T',2.5000,0,'[{\"itemId\":\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb\",\"lotOrSerial\":\"A-LOT\",\"qty\":1}]'),('01a2f229-af96-7114-b0dc-90a2e30bb3fb',0,'8370913b-7654-4156-9f6b-238e1ad6aa41','C-X3YFVG02Q',2.5000,0,'[{\"itemId\":\"01a2f229-af2e-7326-af9d-47806403ac10\",\"lotOrSerial\":null,\"qty\":1}]');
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
INSERT INTO `change_feed` VALUES (1,1,NULL,1,'{\"companies\":[\"01a2f229-9f23-72be-9c5f-9e7fe1404bd6\"]}',NULL,'2027-01-07 21:59:03.746'),(2,2,NULL,1,'{\"warehouses\":[\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\"]}',NULL,'2027-01-07 21:59:03.778'),(3,3,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',4,'{\"bins\":[\"01a2f229-9f63-7157-9493-7e3a9e85708f\",\"01a2f229-9f63-7157-9493-82fa9fc80b40\",\"01a2f229-9f63-7157-9493-856e5f2a7bef\",\"01a2f229-9f63-7157-9493-8b2dcd86a33a\"]}',NULL,'2027-01-07 21:59:03.821'),(4,4,NULL,1,'{\"users\":[\"01a2f229-9fb1-7276-b047-fee79c2573bf\"]}',NULL,'2027-01-07 21:59:03.872'),(5,5,NULL,1,'{\"items\":[\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb\"]}',NULL,'2027-01-07 21:59:04.140'),(6,6,NULL,1,'{\"items\":[\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb\"]}',NULL,'2027-01-07 21:59:04.309'),(7,7,NULL,1,'{\"items\":[\"01a2f229-a1da-7102-8edd-d647d5e832f2\"]}',NULL,'2027-01-07 21:59:04.422'),(8,8,NULL,1,'{\"webhooks\":[\"01a2f229-a225-7145-9a31-4065cb9ffd4a\"]}',NULL,'2027-01-07 21:59:04.487'),(9,9,NULL,1,'{\"items\":[\"01a2f229-a337-7463-9010-d8fe9a3a140a\"]}',NULL,'2027-01-07 21:59:04.769'),(10,10,NULL,1,'{\"bomRevisions\":[\"01a2f229-a3aa-7551-abe6-4781396ba4fe\"]}','[{\"type\":\"bomRevisions.statusChanged\",\"data\":{\"id\":\"01a2f229-a3aa-7551-abe6-4781396ba4fe\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:59:04.889'),(11,11,NULL,1,'{\"bomRevisions\":[\"01a2f229-a3aa-7551-abe6-4781396ba4fe\"]}','[{\"type\":\"bomRevisions.statusChanged\",\"data\":{\"id\":\"01a2f229-a3aa-7551-abe6-4781396ba4fe\",\"status\":\"released\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:59:05.071'),(12,12,NULL,1,'{\"items\":[\"01a2f229-a1da-7102-8edd-d647d5e832f2\"]}',NULL,'2027-01-07 21:59:05.086'),(13,13,NULL,1,'{\"customers\":[\"01a2f229-a4ad-716a-832e-539278a959d8\"]}',NULL,'2027-01-07 21:59:05.142'),(14,14,NULL,1,'{\"customers\":[\"01a2f229-a4ad-716a-832e-539278a959d8\"]}',NULL,'2027-01-07 21:59:05.215'),(15,15,NULL,1,'{\"suppliers\":[\"01a2f229-a539-7720-b748-23171f4ad908\"]}',NULL,'2027-01-07 21:59:05.285'),(16,16,NULL,1,'{\"suppliers\":[\"01a2f229-a539-7720-b748-23171f4ad908\"]}',NULL,'2027-01-07 21:59:05.417'),(17,17,NULL,1,'{\"users\":[\"01a2f229-a640-7012-bc0d-06bb27a8ea6d\"]}',NULL,'2027-01-07 21:59:05.546'),(18,18,NULL,1,'{\"users\":[\"01a2f229-a66d-731c-b547-3c17b30916a4\"]}',NULL,'2027-01-07 21:59:05.592'),(19,19,NULL,1,'{\"webhooks\":[\"01a2f229-a225-7145-9a31-4065cb9ffd4a\"]}',NULL,'2027-01-07 21:59:05.660'),(20,20,NULL,1,'{\"users\":[\"01a2f229-a6ed-738c-ad90-4e007f802a5f\"]}',NULL,'2027-01-07 21:59:05.714'),(21,21,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"bins\":[\"01a2f229-a751-77bf-ad0e-8cdd406b868e\"]}',NULL,'2027-01-07 21:59:05.828'),(22,22,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"bins\":[\"01a2f229-a7d4-75d3-bff4-7b1842a58339\"]}',NULL,'2027-01-07 21:59:05.944'),(23,23,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-a804-76d5-8491-c4f22945699e\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-a804-76d5-8491-c4f22945699e\",\"number\":\"A-PO\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:59:05.992'),(24,24,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-a804-76d5-8491-c4f22945699e\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-a804-76d5-8491-c4f22945699e\",\"number\":\"A-PO\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:59:06.037'),(25,25,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-a804-76d5-8491-c4f22945699e\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-a804-76d5-8491-c4f22945699e\",\"number\":\"A-PO\",\"status\":\"received\",\"previousStatus\":\"open\"}}]','2027-01-07 21:59:06.133'),(26,26,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',2,'{\"balances\":[\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb|01a2f229-a751-77bf-ad0e-8cdd406b868e|A-LOT\"],\"lots\":[\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb|A-LOT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f229-a851-7218-a1d2-948c94f1b2a2\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f229-a804-76d5-8491-c4f22945699e\"}}]','2027-01-07 21:59:06.134'),(27,27,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"salesOrders\":[\"01a2f229-a8ee-703c-9be3-2986e2ef7b05\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-a8ee-703c-9be3-2986e2ef7b05\",\"number\":\"A-SO\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-07 21:59:06.234'),(28,28,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"salesOrders\":[\"01a2f229-a947-759a-9e2e-532cd7fb7414\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-a947-759a-9e2e-532cd7fb7414\",\"number\":\"A-PACKED\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-07 21:59:06.321'),(29,29,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"salesOrders\":[\"01a2f229-a947-759a-9e2e-532cd7fb7414\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-a947-759a-9e2e-532cd7fb7414\",\"number\":\"A-PACKED\",\"status\":\"packing\",\"previousStatus\":\"open\"}}]','2027-01-07 21:59:06.399'),(30,30,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',3,'{\"balances\":[\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb|01a2f229-a751-77bf-ad0e-8cdd406b868e|A-LOT\",\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb|01a2f229-9f63-7157-9493-82fa9fc80b40|A-LOT\"],\"lots\":[\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb|A-LOT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f229-a963-74a8-ad16-9d0cb9b64432\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f229-a947-759a-9e2e-532cd7fb7414\"}}]','2027-01-07 21:59:06.404'),(31,31,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"salesOrders\":[\"01a2f229-a947-759a-9e2e-532cd7fb7414\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-a947-759a-9e2e-532cd7fb7414\",\"number\":\"A-PACKED\",\"status\":\"packed\",\"previousStatus\":\"packing\"}}]','2027-01-07 21:59:06.492'),(32,32,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',0,'{}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f229-a9b5-71a6-bf97-629403f7fd66\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f229-a947-759a-9e2e-532cd7fb7414\"}}]','2027-01-07 21:59:06.494'),(33,33,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"workOrders\":[\"01a2f229-aa42-759d-bc50-a2f841e7dd93\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-aa42-759d-bc50-a2f841e7dd93\",\"number\":\"A-WO\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:59:06.588'),(34,34,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"workOrders\":[\"01a2f229-aa42-759d-bc50-a2f841e7dd93\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-aa42-759d-bc50-a2f841e7dd93\",\"number\":\"A-WO\",\"status\":\"released\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:59:06.691'),(35,35,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"workOrders\":[\"01a2f229-aa42-759d-bc50-a2f841e7dd93\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-aa42-759d-bc50-a2f841e7dd93\",\"number\":\"A-WO\",\"status\":\"in_progress\",\"previousStatus\":\"released\"}}]','2027-01-07 21:59:06.774'),(36,36,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',2,'{\"balances\":[\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb|01a2f229-a751-77bf-ad0e-8cdd406b868e|A-LOT\"],\"lots\":[\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb|A-LOT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f229-aaed-74dd-9613-dbfa06525f2b\",\"type\":\"issue\",\"refType\":\"workOrder\",\"refId\":\"01a2f229-aa42-759d-bc50-a2f841e7dd93\"}}]','2027-01-07 21:59:06.776'),(37,37,NULL,1,'{\"opportunities\":[\"01a2f229-ab65-7016-a094-835de351d07f\"]}',NULL,'2027-01-07 21:59:06.862'),(38,38,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"quotes\":[\"01a2f229-ac4e-7114-a844-a8e930397272\"]}','[{\"type\":\"quotes.statusChanged\",\"data\":{\"id\":\"01a2f229-ac4e-7114-a844-a8e930397272\",\"number\":\"Q-00001\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:59:07.124'),(39,39,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',2,'{\"balances\":[\"01a2f229-a337-7463-9010-d8fe9a3a140a|01a2f229-a751-77bf-ad0e-8cdd406b868e|A-UNIT\"],\"lots\":[\"01a2f229-a337-7463-9010-d8fe9a3a140a|A-UNIT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f229-aced-7028-bf87-94d99892f37d\",\"type\":\"adjust\",\"refType\":null,\"refId\":null}}]','2027-01-07 21:59:07.330'),(40,40,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"rentalUnits\":[\"01a2f229-adc7-745d-9514-32512a9d93a1\"]}',NULL,'2027-01-07 21:59:07.467'),(41,41,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"rentalCheckouts\":[\"01a2f229-adec-7752-bce1-ddc6295b4a19\"]}',NULL,'2027-01-07 21:59:07.723'),(42,42,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"rentalUnits\":[\"01a2f229-adc7-745d-9514-32512a9d93a1\"]}',NULL,'2027-01-07 21:59:07.726'),(43,43,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',3,'{\"balances\":[\"01a2f229-a337-7463-9010-d8fe9a3a140a|01a2f229-a751-77bf-ad0e-8cdd406b868e|A-UNIT\",\"01a2f229-a337-7463-9010-d8fe9a3a140a|01a2f229-9f63-7157-9493-8b2dcd86a33a|A-UNIT\"],\"lots\":[\"01a2f229-a337-7463-9010-d8fe9a3a140a|A-UNIT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f229-adec-7752-bce1-ddc6295b4a19\",\"type\":\"rentalOut\",\"refType\":null,\"refId\":null}}]','2027-01-07 21:59:07.731'),(44,44,NULL,1,'{\"lots\":[\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb|A-LOT\"]}',NULL,'2027-01-07 21:59:07.769'),(45,45,NULL,1,'{\"items\":[\"01a2f229-af2e-7326-af9d-47806403ac10\"]}',NULL,'2027-01-07 21:59:07.837'),(46,46,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"balances\":[\"01a2f229-af2e-7326-af9d-47806403ac10|01a2f229-a751-77bf-ad0e-8cdd406b868e|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f229-af56-71de-a048-31ac7b310189\",\"type\":\"adjust\",\"refType\":null,\"refId\":null}}]','2027-01-07 21:59:07.879'),(47,47,NULL,1,'{\"customers\":[\"01a2f229-af75-7713-8033-b769980cd750\"]}',NULL,'2027-01-07 21:59:07.895'),(48,48,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"salesOrders\":[\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\",\"number\":\"SO-00001\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-07 21:59:07.932'),(49,49,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"salesOrders\":[\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\",\"number\":\"SO-00001\",\"status\":\"packing\",\"previousStatus\":\"open\"}}]','2027-01-07 21:59:08.013'),(50,50,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',2,'{\"balances\":[\"01a2f229-af2e-7326-af9d-47806403ac10|01a2f229-a751-77bf-ad0e-8cdd406b868e|\",\"01a2f229-af2e-7326-af9d-47806403ac10|01a2f229-9f63-7157-9493-82fa9fc80b40|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f229-afc8-7070-98ea-c05e7370c67a\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\"}}]','2027-01-07 21:59:08.013'),(51,51,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"salesOrders\":[\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\",\"number\":\"SO-00001\",\"status\":\"packed\",\"previousStatus\":\"packing\"}}]','2027-01-07 21:59:08.080'),(52,52,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',0,'{}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f229-b007-753e-820b-fce15f0559a9\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\"}}]','2027-01-07 21:59:08.082'),(53,53,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',2,'{\"salesOrders\":[\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\",\"99e2702d-4723-5a99-a98a-65a875150da0\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\",\"number\":\"SO-00001\",\"status\":\"shipped\",\"previousStatus\":\"packed\"}},{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"99e2702d-4723-5a99-a98a-65a875150da0\",\"number\":\"SO-00001-B1\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-07 21:59:08.247'),(54,54,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"balances\":[\"01a2f229-af2e-7326-af9d-47806403ac10|01a2f229-9f63-7157-9493-82fa9fc80b40|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f229-b044-7627-afc1-f6c57fce5e8b\",\"type\":\"shipment\",\"refType\":\"salesOrder\",\"refId\":\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\"}}]','2027-01-07 21:59:08.248'),(55,55,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"salesOrders\":[\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\"]}',NULL,'2027-01-07 21:59:08.323'),(56,56,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"balances\":[\"01a2f229-af2e-7326-af9d-47806403ac10|01a2f229-9f63-7157-9493-856e5f2a7bef|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f229-b0f1-70e2-baf0-4765f35f94f4\",\"type\":\"return\",\"refType\":\"salesOrder\",\"refId\":\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\"}}]','2027-01-07 21:59:08.324'),(57,57,NULL,1,'{\"items\":[\"01a2f229-b15c-75bb-8f83-2238d390e813\"]}',NULL,'2027-01-07 21:59:08.384'),(58,58,NULL,1,'{\"suppliers\":[\"01a2f229-b16d-7313-97a2-619dd93e9238\"]}',NULL,'2027-01-07 21:59:08.402'),(59,59,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-b1b1-73d7-a702-1386697aefd1\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-b1b1-73d7-a702-1386697aefd1\",\"number\":\"PO-00001\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:59:08.468'),(60,60,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-b1b1-73d7-a702-1386697aefd1\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-b1b1-73d7-a702-1386697aefd1\",\"number\":\"PO-00001\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:59:08.502'),(61,61,NULL,1,'{\"items\":[\"01a2f229-b1ff-757d-a9fd-1712e5ac0d2b\"]}',NULL,'2027-01-07 21:59:08.574'),(62,62,NULL,1,'{\"suppliers\":[\"01a2f229-b23a-71da-988f-a872bc6cbcdf\"]}',NULL,'2027-01-07 21:59:08.618'),(63,63,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-b25a-737b-a9e2-82f81e725025\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-b25a-737b-a9e2-82f81e725025\",\"number\":\"PO-00002\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:59:08.637'),(64,64,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-b25a-737b-a9e2-82f81e725025\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-b25a-737b-a9e2-82f81e725025\",\"number\":\"PO-00002\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:59:08.682'),(65,65,NULL,1,'{\"items\":[\"01a2f229-b2a6-7087-8c1e-5b9b935c0915\"]}',NULL,'2027-01-07 21:59:08.718'),(66,66,NULL,1,'{\"suppliers\":[\"01a2f229-b2f8-755a-8fef-755ddfaa3061\"]}',NULL,'2027-01-07 21:59:08.806'),(67,67,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-b349-7382-adbb-de9da89d5e1d\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-b349-7382-adbb-de9da89d5e1d\",\"number\":\"PO-00003\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:59:08.894'),(68,68,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-b349-7382-adbb-de9da89d5e1d\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-b349-7382-adbb-de9da89d5e1d\",\"number\":\"PO-00003\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:59:08.945'),(69,69,NULL,1,'{\"items\":[\"01a2f229-b3c5-70c2-aaf6-d06f82a62984\"]}',NULL,'2027-01-07 21:59:08.999'),(70,70,NULL,1,'{\"suppliers\":[\"01a2f229-b3e1-71d7-9cd8-9ea4ac40c942\"]}',NULL,'2027-01-07 21:59:09.035'),(71,71,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-b40a-7427-b3db-bff5d8f54e83\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-b40a-7427-b3db-bff5d8f54e83\",\"number\":\"PO-00004\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:59:09.081'),(72,72,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-b40a-7427-b3db-bff5d8f54e83\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-b40a-7427-b3db-bff5d8f54e83\",\"number\":\"PO-00004\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:59:09.129'),(73,73,NULL,1,'{\"items\":[\"01a2f229-b4d1-750d-989e-d5d299c14d6f\"]}',NULL,'2027-01-07 21:59:09.282'),(74,74,NULL,1,'{\"suppliers\":[\"01a2f229-b50b-71f9-96d9-7c11c5583bc1\"]}',NULL,'2027-01-07 21:59:09.330'),(75,75,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-b544-716a-bb77-0e1a5516951f\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-b544-716a-bb77-0e1a5516951f\",\"number\":\"PO-00005\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:59:09.389'),(76,76,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-b544-716a-bb77-0e1a5516951f\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-b544-716a-bb77-0e1a5516951f\",\"number\":\"PO-00005\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:59:09.420'),(77,77,NULL,1,'{\"items\":[\"01a2f229-b5a5-7339-a5eb-637e30f19c71\"]}',NULL,'2027-01-07 21:59:09.510'),(78,78,NULL,1,'{\"suppliers\":[\"01a2f229-b612-773e-829d-186234109dd4\"]}',NULL,'2027-01-07 21:59:09.601'),(79,79,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-b678-7066-bec8-ef9b378d5b2a\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-b678-7066-bec8-ef9b378d5b2a\",\"number\":\"PO-00006\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:59:09.696'),(80,80,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-b678-7066-bec8-ef9b378d5b2a\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-b678-7066-bec8-ef9b378d5b2a\",\"number\":\"PO-00006\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:59:09.759'),(81,81,NULL,1,'{\"users\":[\"01a2f229-b717-7386-a3a6-bece3c6e3c39\"]}',NULL,'2027-01-07 21:59:09.853'),(82,82,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-b544-716a-bb77-0e1a5516951f\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-b544-716a-bb77-0e1a5516951f\",\"number\":\"PO-00005\",\"status\":\"partial\",\"previousStatus\":\"open\"}}]','2027-01-07 21:59:10.215'),(83,83,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"balances\":[\"01a2f229-b4d1-750d-989e-d5d299c14d6f|01a2f229-9f63-7157-9493-7e3a9e85708f|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f229-b86a-746a-8698-36f0f908e487\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f229-b544-716a-bb77-0e1a5516951f\"}}]','2027-01-07 21:59:10.216'),(84,84,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-b40a-7427-b3db-bff5d8f54e83\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-b40a-7427-b3db-bff5d8f54e83\",\"number\":\"PO-00004\",\"status\":\"partial\",\"previousStatus\":\"open\"}}]','2027-01-07 21:59:10.324'),(85,85,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"balances\":[\"01a2f229-b3c5-70c2-aaf6-d06f82a62984|01a2f229-9f63-7157-9493-7e3a9e85708f|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f229-b8a5-70ae-9dbc-d617f23d8516\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f229-b40a-7427-b3db-bff5d8f54e83\"}}]','2027-01-07 21:59:10.327'),(86,NULL,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"purchaseOrders\":[\"01a2f229-b25a-737b-a9e2-82f81e725025\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f229-b25a-737b-a9e2-82f81e725025\",\"number\":\"PO-00002\",\"status\":\"received\",\"previousStatus\":\"open\"}}]','2027-01-07 21:59:10.456'),(87,NULL,'01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'{\"balances\":[\"01a2f229-b1ff-757d-a9fd-1712e5ac0d2b|01a2f229-9f63-7157-9493-7e3a9e85708f|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f229-b919-729d-a978-ce7a2765f543\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f229-b25a-737b-a9e2-82f81e725025\"}}]','2027-01-07 21:59:10.459');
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
INSERT INTO `companies` VALUES ('01a2f229-9f23-72be-9c5f-9e7fe1404bd6',1,'2027-01-07 21:59:03.715','2027-01-07 21:59:03.715','North warehouse','USD',NULL,NULL,NULL);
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
INSERT INTO `counters` VALUES ('barcodes',0),('bom_revisions',0),('changeFeed',85),('managers',0),('purchase_orders',6),('quotes',1),('sales_orders',1),('webhookFeedPosition',85);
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
  KEY `name` (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `customers` WRITE;
/*!40000 ALTER TABLE `customers` DISABLE KEYS */;
INSERT INTO `customers` VALUES ('01a2f229-a4ad-716a-832e-539278a959d8',2,'2027-01-07 21:59:05.133','2027-01-07 21:59:05.207','Confidential Ltd',NULL,'buyer@customer.test',NULL,NULL,0),('01a2f229-af75-7713-8033-b769980cd750',1,'2027-01-07 21:59:07.893','2027-01-07 21:59:07.893','Customer-004',NULL,NULL,NULL,NULL,0);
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
INSERT INTO `discarded_stock_txns` VALUES ('c72dccce-1f85-4d71-a4a4-2e291dd02f1c','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-9fb1-7276-b047-fee79c2573bf','{\"refId\":\"01a2f229-a804-76d5-8491-c4f22945699e\",\"lines\":[{\"itemId\":\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb\",\"fromBinId\":\"01a2f229-a751-77bf-ad0e-8cdd406b868e\",\"toBinId\":\"01a2f229-a751-77bf-ad0e-8cdd406b868e\",\"lotOrSerial\":\"A-LOT\",\"qty\":10}],\"id\":\"c72dccce-1f85-4d71-a4a4-2e291dd02f1c\",\"type\":\"receipt\",\"refNumber\":null}',NULL,'2027-01-07 21:59:06.193',NULL);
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
INSERT INTO `item_barcodes` VALUES ('01a2f229-af2e-7326-af9d-47806403ac10',0,'CASE',12.0000);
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
INSERT INTO `item_valuations` VALUES ('01a2f229-a0c2-7499-9fc6-12ae4ab06ecb',9.0000,6580.7100),('01a2f229-a337-7463-9010-d8fe9a3a140a',1.0000,731.1900),('01a2f229-af2e-7326-af9d-47806403ac10',1.0000,0.0000),('01a2f229-b1ff-757d-a9fd-1712e5ac0d2b',5.0000,0.0000),('01a2f229-b3c5-70c2-aaf6-d06f82a62984',1.0000,0.0000),('01a2f229-b4d1-750d-989e-d5d299c14d6f',1.0000,0.0000);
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
  PRIMARY KEY (`id`),
  UNIQUE KEY `skuKey` (`skuKey`),
  UNIQUE KEY `barcode` (`barcode`),
  UNIQUE KEY `rfidEpc` (`rfidEpc`),
  KEY `items_search` (`deleted`,`sku`,`id`,`name`,`barcode`),
  KEY `supplierId` (`supplierId`),
  CONSTRAINT `items_ibfk_1` FOREIGN KEY (`supplierId`) REFERENCES `suppliers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `items` WRITE;
/*!40000 ALTER TABLE `items` DISABLE KEYS */;
INSERT INTO `items` VALUES ('01a2f229-a0c2-7499-9fc6-12ae4ab06ecb',2,'2027-01-07 21:59:04.130','2027-01-07 21:59:04.301','PART','PART','Part','PART',NULL,'EA','lot',0.0000,731.1900,862.4300,NULL,0,0,0),('01a2f229-a1da-7102-8edd-d647d5e832f2',2,'2027-01-07 21:59:04.410','2027-01-07 21:59:05.081','ITEM-001','ITEM-001','Part ITEM-001','ITEM-001',NULL,'EA','lot',0.0000,0.0000,0.0000,NULL,0,1,0),('01a2f229-a337-7463-9010-d8fe9a3a140a',1,'2027-01-07 21:59:04.759','2027-01-07 21:59:04.759','ITEM-002','ITEM-002','Part ITEM-002','ITEM-002',NULL,'EA','serial',0.0000,731.1900,862.4300,NULL,0,0,0),('01a2f229-af2e-7326-af9d-47806403ac10',1,'2027-01-07 21:59:07.822','2027-01-07 21:59:07.822','ITEM-003','ITEM-003','Part ITEM-003','ITEM-003',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f229-b15c-75bb-8f83-2238d390e813',1,'2027-01-07 21:59:08.380','2027-01-07 21:59:08.380','pending','PENDING','Part pending','pending',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f229-b1ff-757d-a9fd-1712e5ac0d2b',1,'2027-01-07 21:59:08.543','2027-01-07 21:59:08.543','synced','SYNCED','Part synced','synced',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f229-b2a6-7087-8c1e-5b9b935c0915',1,'2027-01-07 21:59:08.710','2027-01-07 21:59:08.710','held','HELD','Part held','held',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f229-b3c5-70c2-aaf6-d06f82a62984',1,'2027-01-07 21:59:08.997','2027-01-07 21:59:08.997','rejected','REJECTED','Part rejected','rejected',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f229-b4d1-750d-989e-d5d299c14d6f',1,'2027-01-07 21:59:09.265','2027-01-07 21:59:09.265','discarded','DISCARDED','Part discarded','discarded',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f229-b5a5-7339-a5eb-637e30f19c71',1,'2027-01-07 21:59:09.477','2027-01-07 21:59:09.477','draft','DRAFT','Part draft','draft',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0);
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
INSERT INTO `job_leases` VALUES ('deliverWebhooks','2027-01-07 21:59:10.458');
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
) ENGINE=InnoDB AUTO_INCREMENT=12 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `knex_migrations` WRITE;
/*!40000 ALTER TABLE `knex_migrations` DISABLE KEYS */;
INSERT INTO `knex_migrations` VALUES (1,'010_accounts.js',1,'2027-01-07 21:58:54'),(2,'020_master_data.js',1,'2027-01-07 21:58:55'),(3,'030_orders.js',1,'2027-01-07 21:58:55'),(4,'040_ledger.js',1,'2027-01-07 21:58:56'),(5,'045_import_progress.js',1,'2027-01-07 21:58:56'),(6,'045_replica_pins.js',1,'2027-01-07 21:58:56'),(7,'050_sales.js',1,'2027-01-07 21:58:57'),(8,'060_production.js',1,'2027-01-07 21:58:57'),(9,'070_rentals.js',1,'2027-01-07 21:58:58'),(10,'080_integrations.js',1,'2027-01-07 21:58:58'),(11,'085_value_totals.js',1,'2027-01-07 21:58:58');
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
INSERT INTO `ledger_entries` VALUES (1,'01a2f229-a851-7218-a1d2-948c94f1b2a2','receipt','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-a0c2-7499-9fc6-12ae4ab06ecb','A-LOT',NULL,'01a2f229-a751-77bf-ad0e-8cdd406b868e',10.0000,731.1900,7311.9000,'purchaseOrder','01a2f229-a804-76d5-8491-c4f22945699e','01a2f229-a7fd-73ea-9dbf-dbc9acf50441','01a2f229-9fb1-7276-b047-fee79c2573bf','2027-01-07 21:59:06.110','2027-01-07 21:59:06.110'),(2,'01a2f229-a963-74a8-ad16-9d0cb9b64432','pick','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-a0c2-7499-9fc6-12ae4ab06ecb','A-LOT','01a2f229-a751-77bf-ad0e-8cdd406b868e','01a2f229-9f63-7157-9493-82fa9fc80b40',1.0000,731.1900,0.0000,'salesOrder','01a2f229-a947-759a-9e2e-532cd7fb7414',NULL,'01a2f229-9fb1-7276-b047-fee79c2573bf','2027-01-07 21:59:06.360','2027-01-07 21:59:06.360'),(3,'01a2f229-aaed-74dd-9613-dbfa06525f2b','issue','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-a0c2-7499-9fc6-12ae4ab06ecb','A-LOT','01a2f229-a751-77bf-ad0e-8cdd406b868e',NULL,1.0000,731.1900,-731.1900,'workOrder','01a2f229-aa42-759d-bc50-a2f841e7dd93',NULL,'01a2f229-9fb1-7276-b047-fee79c2573bf','2027-01-07 21:59:06.759','2027-01-07 21:59:06.759'),(4,'01a2f229-aced-7028-bf87-94d99892f37d','adjust','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-a337-7463-9010-d8fe9a3a140a','A-UNIT',NULL,'01a2f229-a751-77bf-ad0e-8cdd406b868e',1.0000,731.1900,731.1900,NULL,NULL,NULL,'01a2f229-9fb1-7276-b047-fee79c2573bf','2027-01-07 21:59:07.305','2027-01-07 21:59:07.305'),(5,'01a2f229-adec-7752-bce1-ddc6295b4a19','rentalOut','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-a337-7463-9010-d8fe9a3a140a','A-UNIT','01a2f229-a751-77bf-ad0e-8cdd406b868e','01a2f229-9f63-7157-9493-8b2dcd86a33a',1.0000,731.1900,0.0000,NULL,NULL,NULL,'01a2f229-9fb1-7276-b047-fee79c2573bf','2027-01-07 21:59:07.688','2027-01-07 21:59:07.688'),(6,'01a2f229-af56-71de-a048-31ac7b310189','adjust','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-af2e-7326-af9d-47806403ac10','',NULL,'01a2f229-a751-77bf-ad0e-8cdd406b868e',1.0000,0.0000,0.0000,NULL,NULL,NULL,'01a2f229-9fb1-7276-b047-fee79c2573bf','2027-01-07 21:59:07.872','2027-01-07 21:59:07.872'),(7,'01a2f229-afc8-7070-98ea-c05e7370c67a','pick','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-af2e-7326-af9d-47806403ac10','','01a2f229-a751-77bf-ad0e-8cdd406b868e','01a2f229-9f63-7157-9493-82fa9fc80b40',1.0000,0.0000,0.0000,'salesOrder','01a2f229-af96-7114-b0dc-90a2e30bb3fb',NULL,'01a2f229-9fb1-7276-b047-fee79c2573bf','2027-01-07 21:59:07.999','2027-01-07 21:59:07.999'),(8,'01a2f229-b044-7627-afc1-f6c57fce5e8b','shipment','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-af2e-7326-af9d-47806403ac10','','01a2f229-9f63-7157-9493-82fa9fc80b40',NULL,1.0000,0.0000,0.0000,'salesOrder','01a2f229-af96-7114-b0dc-90a2e30bb3fb','01a2f229-af8e-772b-9c2c-bbf6fd9cab2c','01a2f229-9fb1-7276-b047-fee79c2573bf','2027-01-07 21:59:08.159','2027-01-07 21:59:08.159'),(9,'01a2f229-b0f1-70e2-baf0-4765f35f94f4','return','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-af2e-7326-af9d-47806403ac10','',NULL,'01a2f229-9f63-7157-9493-856e5f2a7bef',1.0000,0.0000,0.0000,'salesOrder','01a2f229-af96-7114-b0dc-90a2e30bb3fb','01a2f229-af8e-772b-9c2c-bbf6fd9cab2c','01a2f229-9fb1-7276-b047-fee79c2573bf','2027-01-07 21:59:08.302','2027-01-07 21:59:08.302'),(10,'01a2f229-b86a-746a-8698-36f0f908e487','receipt','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-b4d1-750d-989e-d5d299c14d6f','',NULL,'01a2f229-9f63-7157-9493-7e3a9e85708f',1.0000,0.0000,0.0000,'purchaseOrder','01a2f229-b544-716a-bb77-0e1a5516951f','01a2f229-b537-71e6-9d20-655b3767475d','01a2f229-9fb1-7276-b047-fee79c2573bf','2027-01-07 21:59:10.205','2027-01-07 21:59:10.205'),(11,'01a2f229-b8a5-70ae-9dbc-d617f23d8516','receipt','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-b3c5-70c2-aaf6-d06f82a62984','',NULL,'01a2f229-9f63-7157-9493-7e3a9e85708f',1.0000,0.0000,0.0000,'purchaseOrder','01a2f229-b40a-7427-b3db-bff5d8f54e83','01a2f229-b405-74ef-ae6c-39523ae906aa','01a2f229-9fb1-7276-b047-fee79c2573bf','2027-01-07 21:59:10.301','2027-01-07 21:59:10.301'),(12,'01a2f229-b919-729d-a978-ce7a2765f543','receipt','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-b1ff-757d-a9fd-1712e5ac0d2b','',NULL,'01a2f229-9f63-7157-9493-7e3a9e85708f',5.0000,0.0000,0.0000,'purchaseOrder','01a2f229-b25a-737b-a9e2-82f81e725025','01a2f229-b257-72d8-86be-70cd1b4012e8','01a2f229-b717-7386-a3a6-bece3c6e3c39','2027-01-07 21:59:10.361','2027-01-07 21:59:10.420');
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
INSERT INTO `lot_events` VALUES (1,'01a2f229-a337-7463-9010-d8fe9a3a140a','A-UNIT','enrol','{}','01a2f229-9fb1-7276-b047-fee79c2573bf','2027-01-07 21:59:07.421'),(2,'01a2f229-a0c2-7499-9fc6-12ae4ab06ecb','A-LOT','hold','{\"reason\":\"Inspection\"}','01a2f229-9fb1-7276-b047-fee79c2573bf','2027-01-07 21:59:07.765');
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
INSERT INTO `lots` VALUES ('01a2f229-a0c2-7499-9fc6-12ae4ab06ecb','A-LOT',NULL,'Inspection','01a2f229-9fb1-7276-b047-fee79c2573bf','2027-01-07 21:59:07.758','[{\"originId\":\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb|A-LOT\",\"holdReason\":\"Inspection\",\"heldById\":\"01a2f229-9fb1-7276-b047-fee79c2573bf\",\"heldAt\":\"2027-01-07T21:59:07.758Z\"}]'),('01a2f229-a337-7463-9010-d8fe9a3a140a','A-UNIT',NULL,NULL,NULL,NULL,NULL);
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
  CONSTRAINT `opportunities_ibfk_1` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`),
  CONSTRAINT `opportunities_ibfk_2` FOREIGN KEY (`ownerId`) REFERENCES `users` (`id`),
  CONSTRAINT `opportunities_chk_1` CHECK ((`amount` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `opportunities` WRITE;
/*!40000 ALTER TABLE `opportunities` DISABLE KEYS */;
INSERT INTO `opportunities` VALUES ('01a2f229-ab65-7016-a094-835de351d07f',1,'2027-01-07 21:59:06.852','2027-01-07 21:59:06.852','A deal','A-EXT','01a2f229-a4ad-716a-832e-539278a959d8','01a2f229-a6ed-738c-ad90-4e007f802a5f','Prospecting','open',862.4300,NULL);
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
INSERT INTO `opportunity_lines` VALUES ('01a2f229-ab65-7016-a094-835de351d07f',0,'01a2f229-a0c2-7499-9fc6-12ae4ab06ecb',1.0000,862.4300);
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
INSERT INTO `purchase_order_lines` VALUES ('01a2f229-a804-76d5-8491-c4f22945699e',0,'01a2f229-a7fd-73ea-9dbf-dbc9acf50441','01a2f229-a0c2-7499-9fc6-12ae4ab06ecb',10.0000,10.0000,NULL,731.1900),('01a2f229-b1b1-73d7-a702-1386697aefd1',0,'01a2f229-b19d-776b-a218-e3d4497cb139','01a2f229-b15c-75bb-8f83-2238d390e813',5.0000,0.0000,NULL,0.0000),('01a2f229-b25a-737b-a9e2-82f81e725025',0,'01a2f229-b257-72d8-86be-70cd1b4012e8','01a2f229-b1ff-757d-a9fd-1712e5ac0d2b',5.0000,5.0000,NULL,0.0000),('01a2f229-b349-7382-adbb-de9da89d5e1d',0,'01a2f229-b33e-741d-9480-4cbe6391a85c','01a2f229-b2a6-7087-8c1e-5b9b935c0915',1.0000,0.0000,NULL,0.0000),('01a2f229-b40a-7427-b3db-bff5d8f54e83',0,'01a2f229-b405-74ef-ae6c-39523ae906aa','01a2f229-b3c5-70c2-aaf6-d06f82a62984',5.0000,1.0000,NULL,0.0000),('01a2f229-b544-716a-bb77-0e1a5516951f',0,'01a2f229-b537-71e6-9d20-655b3767475d','01a2f229-b4d1-750d-989e-d5d299c14d6f',5.0000,1.0000,NULL,0.0000),('01a2f229-b678-7066-bec8-ef9b378d5b2a',0,'01a2f229-b65e-7367-8265-429f08319d27','01a2f229-b5a5-7339-a5eb-637e30f19c71',5.0000,0.0000,NULL,0.0000);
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
  KEY `warehouseId_2` (`warehouseId`,`createdAt`),
  KEY `supplierId` (`supplierId`),
  CONSTRAINT `purchase_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `purchase_orders_ibfk_2` FOREIGN KEY (`supplierId`) REFERENCES `suppliers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `purchase_orders` WRITE;
/*!40000 ALTER TABLE `purchase_orders` DISABLE KEYS */;
INSERT INTO `purchase_orders` VALUES ('01a2f229-a804-76d5-8491-c4f22945699e',3,'2027-01-07 21:59:05.988','2027-01-07 21:59:06.121','A-PO','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-a539-7720-b748-23171f4ad908','received',NULL),('01a2f229-b1b1-73d7-a702-1386697aefd1',2,'2027-01-07 21:59:08.465','2027-01-07 21:59:08.493','PO-00001','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-b16d-7313-97a2-619dd93e9238','open',NULL),('01a2f229-b25a-737b-a9e2-82f81e725025',3,'2027-01-07 21:59:08.634','2027-01-07 21:59:10.438','PO-00002','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-b23a-71da-988f-a872bc6cbcdf','received',NULL),('01a2f229-b349-7382-adbb-de9da89d5e1d',2,'2027-01-07 21:59:08.873','2027-01-07 21:59:08.939','PO-00003','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-b2f8-755a-8fef-755ddfaa3061','open',NULL),('01a2f229-b40a-7427-b3db-bff5d8f54e83',3,'2027-01-07 21:59:09.066','2027-01-07 21:59:10.313','PO-00004','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-b3e1-71d7-9cd8-9ea4ac40c942','partial',NULL),('01a2f229-b544-716a-bb77-0e1a5516951f',3,'2027-01-07 21:59:09.380','2027-01-07 21:59:10.210','PO-00005','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-b50b-71f9-96d9-7c11c5583bc1','partial',NULL),('01a2f229-b678-7066-bec8-ef9b378d5b2a',2,'2027-01-07 21:59:09.688','2027-01-07 21:59:09.757','PO-00006','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-b612-773e-829d-186234109dd4','open',NULL);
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
INSERT INTO `quote_lines` VALUES ('01a2f229-ac4e-7114-a844-a8e930397272',0,'01a2f229-ac06-7599-ae56-61931bd0e6c9','01a2f229-a0c2-7499-9fc6-12ae4ab06ecb',1.0000,862.4300);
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
INSERT INTO `quote_revisions` VALUES ('01a2f229-ac4e-7114-a844-a8e930397272',1,'{\"customerId\":\"01a2f229-a4ad-716a-832e-539278a959d8\",\"customerName\":\"Confidential Ltd\",\"shipTo\":null,\"discountPct\":0,\"total\":862.43,\"lines\":[{\"itemId\":\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb\",\"qty\":1,\"unitPrice\":862.43,\"id\":\"01a2f229-ac06-7599-ae56-61931bd0e6c9\",\"sku\":\"PART\",\"itemName\":\"Part\",\"uom\":\"EA\"}]}','[]','Sam Okafor','2027-01-07 21:59:07.086');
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
  KEY `warehouseId_2` (`warehouseId`,`createdAt`),
  KEY `customerId` (`customerId`),
  KEY `opportunityId` (`opportunityId`),
  CONSTRAINT `quotes_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `quotes_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`),
  CONSTRAINT `quotes_ibfk_3` FOREIGN KEY (`opportunityId`) REFERENCES `opportunities` (`id`),
  CONSTRAINT `quotes_ibfk_4` FOREIGN KEY (`salesOrderId`) REFERENCES `sales_orders` (`id`),
  CONSTRAINT `quotes_chk_1` CHECK ((`discountPct` between 0 and 100))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `quotes` WRITE;
/*!40000 ALTER TABLE `quotes` DISABLE KEYS */;
INSERT INTO `quotes` VALUES ('01a2f229-ac4e-7114-a844-a8e930397272',1,'2027-01-07 21:59:07.086','2027-01-07 21:59:07.086','Q-00001','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-a4ad-716a-832e-539278a959d8','01a2f229-ab65-7016-a094-835de351d07f',NULL,1,'draft',NULL,NULL,NULL,0.0000,862.4300,NULL);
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
INSERT INTO `record_history` VALUES (1,'companies','01a2f229-9f23-72be-9c5f-9e7fe1404bd6',1,'created','[]',NULL,'2027-01-07 21:59:03.715'),(2,'warehouses','01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'created','[]',NULL,'2027-01-07 21:59:03.764'),(3,'bins','01a2f229-9f63-7157-9493-7e3a9e85708f',1,'created','[]',NULL,'2027-01-07 21:59:03.779'),(4,'bins','01a2f229-9f63-7157-9493-82fa9fc80b40',1,'created','[]',NULL,'2027-01-07 21:59:03.779'),(5,'bins','01a2f229-9f63-7157-9493-856e5f2a7bef',1,'created','[]',NULL,'2027-01-07 21:59:03.779'),(6,'bins','01a2f229-9f63-7157-9493-8b2dcd86a33a',1,'created','[]',NULL,'2027-01-07 21:59:03.779'),(7,'users','01a2f229-9fb1-7276-b047-fee79c2573bf',1,'created','[]',NULL,'2027-01-07 21:59:03.857'),(8,'items','01a2f229-a0c2-7499-9fc6-12ae4ab06ecb',1,'created','[]','Maren Holt','2027-01-07 21:59:04.130'),(9,'items','01a2f229-a0c2-7499-9fc6-12ae4ab06ecb',2,'updated','[{\"field\":\"unitCost\",\"oldValue\":0,\"newValue\":731.19},{\"field\":\"unitPrice\",\"oldValue\":0,\"newValue\":862.43}]','Maren Holt','2027-01-07 21:59:04.301'),(10,'items','01a2f229-a1da-7102-8edd-d647d5e832f2',1,'created','[]','Maren Holt','2027-01-07 21:59:04.410'),(11,'webhooks','01a2f229-a225-7145-9a31-4065cb9ffd4a',1,'created','[]','Maren Holt','2027-01-07 21:59:04.485'),(12,'items','01a2f229-a337-7463-9010-d8fe9a3a140a',1,'created','[]','Maren Holt','2027-01-07 21:59:04.759'),(13,'bomRevisions','01a2f229-a3aa-7551-abe6-4781396ba4fe',1,'created','[]','Maren Holt','2027-01-07 21:59:04.874'),(14,'bomRevisions','01a2f229-a3aa-7551-abe6-4781396ba4fe',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"released\"},{\"field\":\"releasedAt\",\"oldValue\":null,\"newValue\":\"2027-01-07T21:59:05.064Z\"}]','Maren Holt','2027-01-07 21:59:05.064'),(15,'items','01a2f229-a1da-7102-8edd-d647d5e832f2',2,'updated','[{\"field\":\"currentRevision\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-07 21:59:05.081'),(16,'customers','01a2f229-a4ad-716a-832e-539278a959d8',1,'created','[]','Maren Holt','2027-01-07 21:59:05.133'),(17,'customers','01a2f229-a4ad-716a-832e-539278a959d8',2,'updated','[{\"field\":\"email\",\"oldValue\":null,\"newValue\":\"buyer@customer.test\"}]','Maren Holt','2027-01-07 21:59:05.207'),(18,'suppliers','01a2f229-a539-7720-b748-23171f4ad908',1,'created','[]','Maren Holt','2027-01-07 21:59:05.273'),(19,'suppliers','01a2f229-a539-7720-b748-23171f4ad908',2,'updated','[{\"field\":\"email\",\"oldValue\":null,\"newValue\":\"seller@supplier.test\"}]','Maren Holt','2027-01-07 21:59:05.414'),(20,'users','01a2f229-a640-7012-bc0d-06bb27a8ea6d',1,'created','[]','Maren Holt','2027-01-07 21:59:05.536'),(21,'users','01a2f229-a66d-731c-b547-3c17b30916a4',1,'created','[]','Maren Holt','2027-01-07 21:59:05.581'),(22,'webhooks','01a2f229-a225-7145-9a31-4065cb9ffd4a',2,'updated','[{\"field\":\"active\",\"oldValue\":true,\"newValue\":false}]','Maren Holt','2027-01-07 21:59:05.658'),(23,'users','01a2f229-a6ed-738c-ad90-4e007f802a5f',1,'created','[]','Maren Holt','2027-01-07 21:59:05.709'),(24,'bins','01a2f229-a751-77bf-ad0e-8cdd406b868e',1,'created','[]','Maren Holt','2027-01-07 21:59:05.809'),(25,'bins','01a2f229-a7d4-75d3-bff4-7b1842a58339',1,'created','[]','Maren Holt','2027-01-07 21:59:05.940'),(26,'purchaseOrders','01a2f229-a804-76d5-8491-c4f22945699e',1,'created','[]','Maren Holt','2027-01-07 21:59:05.988'),(27,'purchaseOrders','01a2f229-a804-76d5-8491-c4f22945699e',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 21:59:06.023'),(28,'purchaseOrders','01a2f229-a804-76d5-8491-c4f22945699e',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"received\"},{\"line\":\"PART\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":10}]','Maren Holt','2027-01-07 21:59:06.121'),(29,'salesOrders','01a2f229-a8ee-703c-9be3-2986e2ef7b05',1,'created','[]','Maren Holt','2027-01-07 21:59:06.222'),(30,'salesOrders','01a2f229-a947-759a-9e2e-532cd7fb7414',1,'created','[]','Maren Holt','2027-01-07 21:59:06.311'),(31,'salesOrders','01a2f229-a947-759a-9e2e-532cd7fb7414',2,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"packing\"},{\"field\":\"pickerName\",\"oldValue\":null,\"newValue\":\"Maren Holt\"},{\"line\":\"PART\",\"field\":\"qtyPicked\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-07 21:59:06.391'),(32,'salesOrders','01a2f229-a947-759a-9e2e-532cd7fb7414',3,'updated','[{\"field\":\"status\",\"oldValue\":\"packing\",\"newValue\":\"packed\"}]','Maren Holt','2027-01-07 21:59:06.485'),(33,'workOrders','01a2f229-aa42-759d-bc50-a2f841e7dd93',1,'created','[]','Maren Holt','2027-01-07 21:59:06.562'),(34,'workOrders','01a2f229-aa42-759d-bc50-a2f841e7dd93',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"released\"},{\"field\":\"revision\",\"oldValue\":null,\"newValue\":1},{\"line\":\"PART\",\"field\":\"qtyPer\",\"oldValue\":null,\"newValue\":1},{\"line\":\"PART\",\"field\":\"qtyRequired\",\"oldValue\":null,\"newValue\":10}]','Maren Holt','2027-01-07 21:59:06.682'),(35,'workOrders','01a2f229-aa42-759d-bc50-a2f841e7dd93',3,'updated','[{\"field\":\"status\",\"oldValue\":\"released\",\"newValue\":\"in_progress\"},{\"field\":\"issuedCost\",\"oldValue\":0,\"newValue\":731.19},{\"line\":\"PART\",\"field\":\"qtyIssued\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-07 21:59:06.765'),(36,'opportunities','01a2f229-ab65-7016-a094-835de351d07f',1,'created','[]','Sam Okafor','2027-01-07 21:59:06.852'),(37,'quotes','01a2f229-ac4e-7114-a844-a8e930397272',1,'created','[]','Sam Okafor','2027-01-07 21:59:07.086'),(38,'rentalUnits','01a2f229-adc7-745d-9514-32512a9d93a1',1,'created','[]','Maren Holt','2027-01-07 21:59:07.463'),(39,'rentalCheckouts','01a2f229-adec-7752-bce1-ddc6295b4a19',1,'created','[]','Maren Holt','2027-01-07 21:59:07.721'),(40,'rentalUnits','01a2f229-adc7-745d-9514-32512a9d93a1',2,'updated','[{\"field\":\"state\",\"oldValue\":\"available\",\"newValue\":\"rented\"},{\"field\":\"rentalType\",\"oldValue\":null,\"newValue\":\"rental\"},{\"field\":\"dueDate\",\"oldValue\":null,\"newValue\":\"2999-01-01\"},{\"field\":\"customerName\",\"oldValue\":null,\"newValue\":\"Confidential Ltd\"}]','Maren Holt','2027-01-07 21:59:07.724'),(41,'items','01a2f229-af2e-7326-af9d-47806403ac10',1,'created','[]','Maren Holt','2027-01-07 21:59:07.822'),(42,'customers','01a2f229-af75-7713-8033-b769980cd750',1,'created','[]','Maren Holt','2027-01-07 21:59:07.893'),(43,'salesOrders','01a2f229-af96-7114-b0dc-90a2e30bb3fb',1,'created','[]','Maren Holt','2027-01-07 21:59:07.926'),(44,'salesOrders','01a2f229-af96-7114-b0dc-90a2e30bb3fb',2,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"packing\"},{\"field\":\"pickerName\",\"oldValue\":null,\"newValue\":\"Maren Holt\"},{\"line\":\"ITEM-003\",\"field\":\"qtyPicked\",\"oldValue\":0,\"newValue\":1},{\"line\":\"ITEM-003\",\"field\":\"shortReason\",\"oldValue\":null,\"newValue\":\"Not enough in stock\"}]','Maren Holt','2027-01-07 21:59:08.005'),(45,'salesOrders','01a2f229-af96-7114-b0dc-90a2e30bb3fb',3,'updated','[{\"field\":\"status\",\"oldValue\":\"packing\",\"newValue\":\"packed\"}]','Maren Holt','2027-01-07 21:59:08.071'),(46,'salesOrders','01a2f229-af96-7114-b0dc-90a2e30bb3fb',4,'updated','[{\"field\":\"status\",\"oldValue\":\"packed\",\"newValue\":\"shipped\"},{\"field\":\"carrier\",\"oldValue\":null,\"newValue\":\"UPS\"},{\"field\":\"trackingNo\",\"oldValue\":null,\"newValue\":\"1Z-005\"},{\"field\":\"shippedAt\",\"oldValue\":null,\"newValue\":\"2027-01-07T21:59:08.159Z\"}]','Maren Holt','2027-01-07 21:59:08.231'),(47,'salesOrders','99e2702d-4723-5a99-a98a-65a875150da0',1,'created','[]','Maren Holt','2027-01-07 21:59:08.231'),(48,'salesOrders','01a2f229-af96-7114-b0dc-90a2e30bb3fb',5,'updated','[]','Maren Holt','2027-01-07 21:59:08.316'),(49,'items','01a2f229-b15c-75bb-8f83-2238d390e813',1,'created','[]','Maren Holt','2027-01-07 21:59:08.380'),(50,'suppliers','01a2f229-b16d-7313-97a2-619dd93e9238',1,'created','[]','Maren Holt','2027-01-07 21:59:08.397'),(51,'purchaseOrders','01a2f229-b1b1-73d7-a702-1386697aefd1',1,'created','[]','Maren Holt','2027-01-07 21:59:08.465'),(52,'purchaseOrders','01a2f229-b1b1-73d7-a702-1386697aefd1',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 21:59:08.493'),(53,'items','01a2f229-b1ff-757d-a9fd-1712e5ac0d2b',1,'created','[]','Maren Holt','2027-01-07 21:59:08.543'),(54,'suppliers','01a2f229-b23a-71da-988f-a872bc6cbcdf',1,'created','[]','Maren Holt','2027-01-07 21:59:08.602'),(55,'purchaseOrders','01a2f229-b25a-737b-a9e2-82f81e725025',1,'created','[]','Maren Holt','2027-01-07 21:59:08.634'),(56,'purchaseOrders','01a2f229-b25a-737b-a9e2-82f81e725025',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 21:59:08.681'),(57,'items','01a2f229-b2a6-7087-8c1e-5b9b935c0915',1,'created','[]','Maren Holt','2027-01-07 21:59:08.710'),(58,'suppliers','01a2f229-b2f8-755a-8fef-755ddfaa3061',1,'created','[]','Maren Holt','2027-01-07 21:59:08.792'),(59,'purchaseOrders','01a2f229-b349-7382-adbb-de9da89d5e1d',1,'created','[]','Maren Holt','2027-01-07 21:59:08.873'),(60,'purchaseOrders','01a2f229-b349-7382-adbb-de9da89d5e1d',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 21:59:08.939'),(61,'items','01a2f229-b3c5-70c2-aaf6-d06f82a62984',1,'created','[]','Maren Holt','2027-01-07 21:59:08.997'),(62,'suppliers','01a2f229-b3e1-71d7-9cd8-9ea4ac40c942',1,'created','[]','Maren Holt','2027-01-07 21:59:09.025'),(63,'purchaseOrders','01a2f229-b40a-7427-b3db-bff5d8f54e83',1,'created','[]','Maren Holt','2027-01-07 21:59:09.066'),(64,'purchaseOrders','01a2f229-b40a-7427-b3db-bff5d8f54e83',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 21:59:09.114'),(65,'items','01a2f229-b4d1-750d-989e-d5d299c14d6f',1,'created','[]','Maren Holt','2027-01-07 21:59:09.265'),(66,'suppliers','01a2f229-b50b-71f9-96d9-7c11c5583bc1',1,'created','[]','Maren Holt','2027-01-07 21:59:09.323'),(67,'purchaseOrders','01a2f229-b544-716a-bb77-0e1a5516951f',1,'created','[]','Maren Holt','2027-01-07 21:59:09.380'),(68,'purchaseOrders','01a2f229-b544-716a-bb77-0e1a5516951f',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 21:59:09.415'),(69,'items','01a2f229-b5a5-7339-a5eb-637e30f19c71',1,'created','[]','Maren Holt','2027-01-07 21:59:09.477'),(70,'suppliers','01a2f229-b612-773e-829d-186234109dd4',1,'created','[]','Maren Holt','2027-01-07 21:59:09.586'),(71,'purchaseOrders','01a2f229-b678-7066-bec8-ef9b378d5b2a',1,'created','[]','Maren Holt','2027-01-07 21:59:09.688'),(72,'purchaseOrders','01a2f229-b678-7066-bec8-ef9b378d5b2a',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 21:59:09.757'),(73,'users','01a2f229-b717-7386-a3a6-bece3c6e3c39',1,'created','[]','Maren Holt','2027-01-07 21:59:09.847'),(74,'purchaseOrders','01a2f229-b544-716a-bb77-0e1a5516951f',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"partial\"},{\"line\":\"discarded\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-07 21:59:10.210'),(75,'purchaseOrders','01a2f229-b40a-7427-b3db-bff5d8f54e83',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"partial\"},{\"line\":\"rejected\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-07 21:59:10.313'),(76,'purchaseOrders','01a2f229-b25a-737b-a9e2-82f81e725025',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"received\"},{\"line\":\"synced\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":5}]','Oscar Reyes','2027-01-07 21:59:10.438');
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
INSERT INTO `rental_checkouts` VALUES ('01a2f229-adec-7752-bce1-ddc6295b4a19',1,'2027-01-07 21:59:07.721','2027-01-07 21:59:07.721','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-a4ad-716a-832e-539278a959d8','rental','2999-01-01',NULL,'[{\"itemId\":\"01a2f229-a337-7463-9010-d8fe9a3a140a\",\"serial\":\"A-UNIT\",\"conditionNote\":null,\"warrantyEnd\":null,\"subscriptionEnd\":null}]');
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
INSERT INTO `rental_units` VALUES ('01a2f229-adc7-745d-9514-32512a9d93a1',2,'2027-01-07 21:59:07.463','2027-01-07 21:59:07.724','01a2f229-a337-7463-9010-d8fe9a3a140a','A-UNIT','01a2f229-9f54-7354-844a-0b8eff9ebbc8','rented','01a2f229-adec-7752-bce1-ddc6295b4a19','01a2f229-a4ad-716a-832e-539278a959d8','rental','2999-01-01','01a2f229-a751-77bf-ad0e-8cdd406b868e',NULL,NULL,NULL);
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
INSERT INTO `sales_order_allocations` VALUES ('01a2f229-a947-759a-9e2e-532cd7fb7414',0,'01a2f229-a0c2-7499-9fc6-12ae4ab06ecb','A-LOT','01a2f229-a751-77bf-ad0e-8cdd406b868e',1.0000),('01a2f229-af96-7114-b0dc-90a2e30bb3fb',0,'01a2f229-af2e-7326-af9d-47806403ac10','','01a2f229-a751-77bf-ad0e-8cdd406b868e',1.0000);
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
INSERT INTO `sales_order_lines` VALUES ('01a2f229-a8ee-703c-9be3-2986e2ef7b05',0,'01a2f229-a8ea-748b-94e3-7c76636b8349','01a2f229-a0c2-7499-9fc6-12ae4ab06ecb',10.0000,0.0000,862.4300,NULL),('01a2f229-a947-759a-9e2e-532cd7fb7414',0,'01a2f229-a945-731e-81bc-3b9b0151336d','01a2f229-a0c2-7499-9fc6-12ae4ab06ecb',1.0000,1.0000,862.4300,NULL),('01a2f229-af96-7114-b0dc-90a2e30bb3fb',0,'01a2f229-af8e-772b-9c2c-bbf6fd9cab2c','01a2f229-af2e-7326-af9d-47806403ac10',2.0000,1.0000,0.0000,'Not enough in stock'),('99e2702d-4723-5a99-a98a-65a875150da0',0,'aadb4c9b-22c6-50fb-82a1-97c6bbf3d077','01a2f229-af2e-7326-af9d-47806403ac10',1.0000,0.0000,0.0000,NULL);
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
INSERT INTO `sales_order_returns` VALUES ('01a2f229-af96-7114-b0dc-90a2e30bb3fb',0,'01a2f229-af2e-7326-af9d-47806403ac10','',1.0000);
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
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  UNIQUE KEY `quoteId` (`quoteId`),
  UNIQUE KEY `backorderOfId` (`backorderOfId`),
  UNIQUE KEY `externalId` (`externalId`),
  KEY `warehouseId` (`warehouseId`,`status`,`dueDate`),
  KEY `warehouseId_2` (`warehouseId`,`createdAt`),
  KEY `customerId` (`customerId`),
  CONSTRAINT `sales_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `sales_orders_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_orders` WRITE;
/*!40000 ALTER TABLE `sales_orders` DISABLE KEYS */;
INSERT INTO `sales_orders` VALUES ('01a2f229-a8ee-703c-9be3-2986e2ef7b05',1,'2027-01-07 21:59:06.222','2027-01-07 21:59:06.222','A-SO','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-a4ad-716a-832e-539278a959d8',NULL,NULL,'A-EXT','open',NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL,NULL),('01a2f229-a947-759a-9e2e-532cd7fb7414',3,'2027-01-07 21:59:06.311','2027-01-07 21:59:06.485','A-PACKED','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-a4ad-716a-832e-539278a959d8',NULL,NULL,NULL,'packed',NULL,NULL,NULL,0.0000,NULL,'Maren Holt',NULL,NULL,NULL),('01a2f229-af96-7114-b0dc-90a2e30bb3fb',5,'2027-01-07 21:59:07.926','2027-01-07 21:59:08.316','SO-00001','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-af75-7713-8033-b769980cd750',NULL,NULL,NULL,'shipped',NULL,NULL,NULL,0.0000,NULL,'Maren Holt','UPS','1Z-005','2027-01-07 21:59:08.159'),('99e2702d-4723-5a99-a98a-65a875150da0',1,'2027-01-07 21:59:08.231','2027-01-07 21:59:08.231','SO-00001-B1','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-af75-7713-8033-b769980cd750',NULL,'01a2f229-af96-7114-b0dc-90a2e30bb3fb',NULL,'open',NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL,NULL);
/*!40000 ALTER TABLE `sales_orders` ENABLE KEYS */;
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
INSERT INTO `stock_balances` VALUES ('01a2f229-a0c2-7499-9fc6-12ae4ab06ecb','A-LOT','01a2f229-9f63-7157-9493-82fa9fc80b40','01a2f229-9f54-7354-844a-0b8eff9ebbc8',1.0000),('01a2f229-a0c2-7499-9fc6-12ae4ab06ecb','A-LOT','01a2f229-a751-77bf-ad0e-8cdd406b868e','01a2f229-9f54-7354-844a-0b8eff9ebbc8',8.0000),('01a2f229-a337-7463-9010-d8fe9a3a140a','A-UNIT','01a2f229-9f63-7157-9493-8b2dcd86a33a','01a2f229-9f54-7354-844a-0b8eff9ebbc8',1.0000),('01a2f229-af2e-7326-af9d-47806403ac10','','01a2f229-9f63-7157-9493-856e5f2a7bef','01a2f229-9f54-7354-844a-0b8eff9ebbc8',1.0000),('01a2f229-b1ff-757d-a9fd-1712e5ac0d2b','','01a2f229-9f63-7157-9493-7e3a9e85708f','01a2f229-9f54-7354-844a-0b8eff9ebbc8',5.0000),('01a2f229-b3c5-70c2-aaf6-d06f82a62984','','01a2f229-9f63-7157-9493-7e3a9e85708f','01a2f229-9f54-7354-844a-0b8eff9ebbc8',1.0000),('01a2f229-b4d1-750d-989e-d5d299c14d6f','','01a2f229-9f63-7157-9493-7e3a9e85708f','01a2f229-9f54-7354-844a-0b8eff9ebbc8',1.0000);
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
INSERT INTO `stock_txns` VALUES ('01a2f229-a851-7218-a1d2-948c94f1b2a2','receipt','posted','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-9fb1-7276-b047-fee79c2573bf','purchaseOrder','01a2f229-a804-76d5-8491-c4f22945699e','{\"id\":\"01a2f229-a851-7218-a1d2-948c94f1b2a2\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f229-a804-76d5-8491-c4f22945699e\",\"lines\":[{\"itemId\":\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb\",\"lotOrSerial\":\"A-LOT\",\"qty\":10,\"toBinId\":\"01a2f229-a751-77bf-ad0e-8cdd406b868e\"}],\"warehouseId\":\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\"}','2027-01-07 21:59:06.110','2027-01-07 21:59:06.110',NULL,NULL,NULL),('01a2f229-a89c-77d5-9fe1-7cfc90b6ffb5','receipt','held','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-9fb1-7276-b047-fee79c2573bf','purchaseOrder','01a2f229-a804-76d5-8491-c4f22945699e','{\"id\":\"01a2f229-a89c-77d5-9fe1-7cfc90b6ffb5\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f229-a804-76d5-8491-c4f22945699e\",\"lines\":[{\"itemId\":\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb\",\"lotOrSerial\":\"A-LOT\",\"qty\":10,\"toBinId\":\"01a2f229-a751-77bf-ad0e-8cdd406b868e\"}],\"requestApproval\":true,\"warehouseId\":\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\"}','2027-01-07 21:59:06.166','2027-01-07 21:59:06.166',NULL,NULL,NULL),('01a2f229-a963-74a8-ad16-9d0cb9b64432','pick','posted','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-9fb1-7276-b047-fee79c2573bf','salesOrder','01a2f229-a947-759a-9e2e-532cd7fb7414','{\"id\":\"01a2f229-a963-74a8-ad16-9d0cb9b64432\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f229-a947-759a-9e2e-532cd7fb7414\",\"lines\":[{\"itemId\":\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb\",\"lotOrSerial\":\"A-LOT\",\"qty\":1,\"fromBinId\":\"01a2f229-a751-77bf-ad0e-8cdd406b868e\"}],\"completesStage\":true,\"shortReasons\":[{\"itemId\":\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb\",\"reason\":\"Not enough in stock\"}],\"warehouseId\":\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\"}','2027-01-07 21:59:06.360','2027-01-07 21:59:06.360',NULL,NULL,NULL),('01a2f229-a9b5-71a6-bf97-629403f7fd66','pack','posted','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-9fb1-7276-b047-fee79c2573bf','salesOrder','01a2f229-a947-759a-9e2e-532cd7fb7414','{\"id\":\"01a2f229-a9b5-71a6-bf97-629403f7fd66\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f229-a947-759a-9e2e-532cd7fb7414\",\"carton\":{\"id\":\"674d401a-fee4-427b-9afe-9fba323df098\",\"weightKg\":2.5},\"lines\":[{\"itemId\":\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb\",\"lotOrSerial\":\"A-LOT\",\"qty\":1}],\"completesStage\":true,\"warehouseId\":\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\"}','2027-01-07 21:59:06.477','2027-01-07 21:59:06.477',NULL,NULL,NULL),('01a2f229-aaed-74dd-9613-dbfa06525f2b','issue','posted','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-9fb1-7276-b047-fee79c2573bf','workOrder','01a2f229-aa42-759d-bc50-a2f841e7dd93','{\"id\":\"01a2f229-aaed-74dd-9613-dbfa06525f2b\",\"type\":\"issue\",\"refType\":\"workOrder\",\"refId\":\"01a2f229-aa42-759d-bc50-a2f841e7dd93\",\"lines\":[{\"itemId\":\"01a2f229-a0c2-7499-9fc6-12ae4ab06ecb\",\"lotOrSerial\":\"A-LOT\",\"qty\":1,\"fromBinId\":\"01a2f229-a751-77bf-ad0e-8cdd406b868e\"}],\"warehouseId\":\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\"}','2027-01-07 21:59:06.759','2027-01-07 21:59:06.759',NULL,NULL,NULL),('01a2f229-aced-7028-bf87-94d99892f37d','adjust','posted','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-9fb1-7276-b047-fee79c2573bf',NULL,NULL,'{\"id\":\"01a2f229-aced-7028-bf87-94d99892f37d\",\"type\":\"adjust\",\"warehouseId\":\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\",\"reason\":\"Opening stock\",\"lines\":[{\"itemId\":\"01a2f229-a337-7463-9010-d8fe9a3a140a\",\"lotOrSerial\":\"A-UNIT\",\"qty\":1,\"toBinId\":\"01a2f229-a751-77bf-ad0e-8cdd406b868e\"}]}','2027-01-07 21:59:07.305','2027-01-07 21:59:07.305',NULL,NULL,NULL),('01a2f229-adec-7752-bce1-ddc6295b4a19','rentalOut','posted','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-9fb1-7276-b047-fee79c2573bf',NULL,NULL,'{\"id\":\"01a2f229-adec-7752-bce1-ddc6295b4a19\",\"type\":\"rentalOut\",\"customerId\":\"01a2f229-a4ad-716a-832e-539278a959d8\",\"rentalType\":\"rental\",\"dueDate\":\"2999-01-01\",\"lines\":[{\"itemId\":\"01a2f229-a337-7463-9010-d8fe9a3a140a\",\"lotOrSerial\":\"A-UNIT\",\"qty\":1}],\"warehouseId\":\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\"}','2027-01-07 21:59:07.688','2027-01-07 21:59:07.688',NULL,NULL,NULL),('01a2f229-af56-71de-a048-31ac7b310189','adjust','posted','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-9fb1-7276-b047-fee79c2573bf',NULL,NULL,'{\"id\":\"01a2f229-af56-71de-a048-31ac7b310189\",\"type\":\"adjust\",\"reason\":\"Opening stock\",\"lines\":[{\"itemId\":\"01a2f229-af2e-7326-af9d-47806403ac10\",\"qty\":1,\"toBinId\":\"01a2f229-a751-77bf-ad0e-8cdd406b868e\"}],\"warehouseId\":\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\"}','2027-01-07 21:59:07.872','2027-01-07 21:59:07.872',NULL,NULL,NULL),('01a2f229-afc8-7070-98ea-c05e7370c67a','pick','posted','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-9fb1-7276-b047-fee79c2573bf','salesOrder','01a2f229-af96-7114-b0dc-90a2e30bb3fb','{\"id\":\"01a2f229-afc8-7070-98ea-c05e7370c67a\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\",\"lines\":[{\"itemId\":\"01a2f229-af2e-7326-af9d-47806403ac10\",\"qty\":1,\"fromBinId\":\"01a2f229-a751-77bf-ad0e-8cdd406b868e\"}],\"completesStage\":true,\"shortReasons\":[{\"itemId\":\"01a2f229-af2e-7326-af9d-47806403ac10\",\"reason\":\"Not enough in stock\"}],\"warehouseId\":\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\"}','2027-01-07 21:59:07.999','2027-01-07 21:59:07.999',NULL,NULL,NULL),('01a2f229-b007-753e-820b-fce15f0559a9','pack','posted','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-9fb1-7276-b047-fee79c2573bf','salesOrder','01a2f229-af96-7114-b0dc-90a2e30bb3fb','{\"id\":\"01a2f229-b007-753e-820b-fce15f0559a9\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\",\"carton\":{\"id\":\"8370913b-7654-4156-9f6b-238e1ad6aa41\",\"weightKg\":2.5},\"lines\":[{\"itemId\":\"01a2f229-af2e-7326-af9d-47806403ac10\",\"qty\":1}],\"completesStage\":true,\"warehouseId\":\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\"}','2027-01-07 21:59:08.067','2027-01-07 21:59:08.067',NULL,NULL,NULL),('01a2f229-b044-7627-afc1-f6c57fce5e8b','shipment','posted','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-9fb1-7276-b047-fee79c2573bf','salesOrder','01a2f229-af96-7114-b0dc-90a2e30bb3fb','{\"id\":\"01a2f229-b044-7627-afc1-f6c57fce5e8b\",\"type\":\"shipment\",\"refType\":\"salesOrder\",\"refId\":\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\",\"carrier\":\"UPS\",\"trackingNo\":\"1Z-005\",\"createBackorder\":true,\"warehouseId\":\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\"}','2027-01-07 21:59:08.159','2027-01-07 21:59:08.159',NULL,NULL,NULL),('01a2f229-b0f1-70e2-baf0-4765f35f94f4','return','posted','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-9fb1-7276-b047-fee79c2573bf','salesOrder','01a2f229-af96-7114-b0dc-90a2e30bb3fb','{\"id\":\"01a2f229-b0f1-70e2-baf0-4765f35f94f4\",\"type\":\"return\",\"refType\":\"salesOrder\",\"refId\":\"01a2f229-af96-7114-b0dc-90a2e30bb3fb\",\"lines\":[{\"itemId\":\"01a2f229-af2e-7326-af9d-47806403ac10\",\"qty\":1}],\"warehouseId\":\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\"}','2027-01-07 21:59:08.302','2027-01-07 21:59:08.302',NULL,NULL,NULL),('01a2f229-b86a-746a-8698-36f0f908e487','receipt','posted','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-9fb1-7276-b047-fee79c2573bf','purchaseOrder','01a2f229-b544-716a-bb77-0e1a5516951f','{\"id\":\"01a2f229-b86a-746a-8698-36f0f908e487\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f229-b544-716a-bb77-0e1a5516951f\",\"lines\":[{\"itemId\":\"01a2f229-b4d1-750d-989e-d5d299c14d6f\",\"qty\":1}],\"warehouseId\":\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\"}','2027-01-07 21:59:10.205','2027-01-07 21:59:10.205',NULL,NULL,NULL),('01a2f229-b8a5-70ae-9dbc-d617f23d8516','receipt','posted','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-9fb1-7276-b047-fee79c2573bf','purchaseOrder','01a2f229-b40a-7427-b3db-bff5d8f54e83','{\"id\":\"01a2f229-b8a5-70ae-9dbc-d617f23d8516\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f229-b40a-7427-b3db-bff5d8f54e83\",\"lines\":[{\"itemId\":\"01a2f229-b3c5-70c2-aaf6-d06f82a62984\",\"qty\":1}],\"warehouseId\":\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\"}','2027-01-07 21:59:10.301','2027-01-07 21:59:10.301',NULL,NULL,NULL),('01a2f229-b912-7197-b443-d847446cdf7a','receipt','held','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-b717-7386-a3a6-bece3c6e3c39','purchaseOrder','01a2f229-b349-7382-adbb-de9da89d5e1d','{\"id\":\"01a2f229-b912-7197-b443-d847446cdf7a\",\"type\":\"receipt\",\"warehouseId\":\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\",\"createdAt\":\"2027-01-07T21:59:10.354Z\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f229-b349-7382-adbb-de9da89d5e1d\",\"lines\":[{\"itemId\":\"01a2f229-b2a6-7087-8c1e-5b9b935c0915\",\"qty\":5}],\"requestApproval\":true}','2027-01-07 21:59:10.354','2027-01-07 21:59:10.420',NULL,NULL,NULL),('01a2f229-b919-729d-a978-ce7a2765f543','receipt','posted','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-b717-7386-a3a6-bece3c6e3c39','purchaseOrder','01a2f229-b25a-737b-a9e2-82f81e725025','{\"id\":\"01a2f229-b919-729d-a978-ce7a2765f543\",\"type\":\"receipt\",\"warehouseId\":\"01a2f229-9f54-7354-844a-0b8eff9ebbc8\",\"createdAt\":\"2027-01-07T21:59:10.361Z\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f229-b25a-737b-a9e2-82f81e725025\",\"lines\":[{\"itemId\":\"01a2f229-b1ff-757d-a9fd-1712e5ac0d2b\",\"qty\":5}]}','2027-01-07 21:59:10.361','2027-01-07 21:59:10.420',NULL,NULL,NULL),('c72dccce-1f85-4d71-a4a4-2e291dd02f1c','receipt','discarded','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-9fb1-7276-b047-fee79c2573bf',NULL,NULL,'{}','2027-01-07 21:59:06.189','2027-01-07 21:59:06.189',NULL,NULL,NULL);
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
  KEY `name` (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `suppliers` WRITE;
/*!40000 ALTER TABLE `suppliers` DISABLE KEYS */;
INSERT INTO `suppliers` VALUES ('01a2f229-a539-7720-b748-23171f4ad908',2,'2027-01-07 21:59:05.273','2027-01-07 21:59:05.414','Supplier',NULL,'seller@supplier.test',NULL,NULL,0),('01a2f229-b16d-7313-97a2-619dd93e9238',1,'2027-01-07 21:59:08.397','2027-01-07 21:59:08.397','Supplier-006',NULL,NULL,NULL,NULL,0),('01a2f229-b23a-71da-988f-a872bc6cbcdf',1,'2027-01-07 21:59:08.602','2027-01-07 21:59:08.602','Supplier-007',NULL,NULL,NULL,NULL,0),('01a2f229-b2f8-755a-8fef-755ddfaa3061',1,'2027-01-07 21:59:08.792','2027-01-07 21:59:08.792','Supplier-008',NULL,NULL,NULL,NULL,0),('01a2f229-b3e1-71d7-9cd8-9ea4ac40c942',1,'2027-01-07 21:59:09.025','2027-01-07 21:59:09.025','Supplier-009',NULL,NULL,NULL,NULL,0),('01a2f229-b50b-71f9-96d9-7c11c5583bc1',1,'2027-01-07 21:59:09.323','2027-01-07 21:59:09.323','Supplier-010',NULL,NULL,NULL,NULL,0),('01a2f229-b612-773e-829d-186234109dd4',1,'2027-01-07 21:59:09.586','2027-01-07 21:59:09.586','Supplier-011',NULL,NULL,NULL,NULL,0);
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
INSERT INTO `users` VALUES ('01a2f229-9fb1-7276-b047-fee79c2573bf',1,'2027-01-07 21:59:03.857','2027-01-07 21:59:03.857','person','manager@aisleworks.test','Maren Holt','manager','01a2f229-9f54-7354-844a-0b8eff9ebbc8',1),('01a2f229-a640-7012-bc0d-06bb27a8ea6d',1,'2027-01-07 21:59:05.536','2027-01-07 21:59:05.536','apiKey',NULL,'Shop','sales','01a2f229-9f54-7354-844a-0b8eff9ebbc8',1),('01a2f229-a66d-731c-b547-3c17b30916a4',1,'2027-01-07 21:59:05.581','2027-01-07 21:59:05.581','person','other@aisleworks.test',NULL,'sales','01a2f229-9f54-7354-844a-0b8eff9ebbc8',1),('01a2f229-a6ed-738c-ad90-4e007f802a5f',1,'2027-01-07 21:59:05.709','2027-01-07 21:59:05.709','person','sales@aisleworks.test','Sam Okafor','sales','01a2f229-9f54-7354-844a-0b8eff9ebbc8',1),('01a2f229-b717-7386-a3a6-bece3c6e3c39',1,'2027-01-07 21:59:09.847','2027-01-07 21:59:09.847','person','operator@aisleworks.test','Oscar Reyes','operator','01a2f229-9f54-7354-844a-0b8eff9ebbc8',1);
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
INSERT INTO `warehouses` VALUES ('01a2f229-9f54-7354-844a-0b8eff9ebbc8',1,'2027-01-07 21:59:03.764','2027-01-07 21:59:03.764','North warehouse','America/Chicago',NULL);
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
INSERT INTO `webhook_deliveries` VALUES ('01a2f229-a281-70d6-9056-1a209ed2d1ff','01a2f229-a225-7145-9a31-4065cb9ffd4a','webhook.test','{\"type\":\"webhook.test\",\"timestamp\":\"2027-01-07T21:59:04.577Z\",\"data\":{\"webhookId\":\"01a2f229-a225-7145-9a31-4065cb9ffd4a\"}}','delivered',1,'2027-01-07 21:59:04.577',NULL,'2027-01-07 21:59:04.702',200,NULL);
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
INSERT INTO `webhook_secrets` VALUES ('01a2f229-a225-7145-9a31-4065cb9ffd4a','whsec_kXOA+N/sRFJARB+B8vP4dNn3Io08HIh8Wnge+tYLbtI=');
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
INSERT INTO `webhooks` VALUES ('01a2f229-a225-7145-9a31-4065cb9ffd4a',2,'2027-01-07 21:59:04.485','2027-01-07 21:59:05.658','Receiver','http://127.0.0.1:44951/events','[\"salesOrder.statusChanged\"]',0);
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
INSERT INTO `work_order_components` VALUES ('01a2f229-aa42-759d-bc50-a2f841e7dd93',0,'01a2f229-a0c2-7499-9fc6-12ae4ab06ecb',1.0000,10.0000,1.0000);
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
INSERT INTO `work_order_issues` VALUES ('01a2f229-aa42-759d-bc50-a2f841e7dd93',0,'01a2f229-a0c2-7499-9fc6-12ae4ab06ecb','A-LOT','01a2f229-a751-77bf-ad0e-8cdd406b868e',1.0000,731.1900);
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
  KEY `warehouseId_2` (`warehouseId`,`createdAt`),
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
INSERT INTO `work_orders` VALUES ('01a2f229-aa42-759d-bc50-a2f841e7dd93',3,'2027-01-07 21:59:06.562','2027-01-07 21:59:06.765','A-WO','01a2f229-9f54-7354-844a-0b8eff9ebbc8','01a2f229-a1da-7102-8edd-d647d5e832f2','01a2f229-a3aa-7551-abe6-4781396ba4fe','in_progress',10.0000,0.0000,NULL,NULL,731.1900,0.0000);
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

